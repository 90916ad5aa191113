import {useEffect} from 'react';
import {BackHandler, Keyboard, Platform, ScrollView, StyleSheet, View} from 'react-native';
import {colors, radii, spacing} from '../constants/theme';
import {AppText} from './AppText';
import {Button} from './Button';
import type {ConfirmationRequest} from './confirmation';
import {Column} from './Layout';

/** An overlay rather than a `Modal`, since iOS cannot present one while a sheet is closing. */
export function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  resolve,
}: ConfirmationRequest) {
  useEffect(() => {
    Keyboard.dismiss();
    const handleBackPress = () => {
      resolve(false);
      return true;
    };
    const subscription =
      Platform.OS === 'android' ? BackHandler.addEventListener('hardwareBackPress', handleBackPress) : null;
    return () => subscription?.remove();
  }, [resolve]);

  return (
    <View role="alertdialog" aria-modal aria-label={title} style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <ScrollView style={styles.dialog} contentContainerStyle={styles.content}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        {message ? <AppText color="textMuted">{message}</AppText> : null}
        <Column gap="xs" style={styles.buttons}>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={() => resolve(true)}
          />
          <Button label={cancelLabel} variant="secondary" onPress={() => resolve(false)} />
        </Column>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    backgroundColor: colors.backdrop,
  },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 380,
    borderRadius: radii.imageCard,
    backgroundColor: colors.background,
  },
  content: {gap: spacing.xs, padding: spacing.xl},
  buttons: {marginTop: spacing.sm},
});
