import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type {ReactNode} from 'react';
import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Logo} from '../../assets/Logo';
import {AppText} from '../../components/AppText';
import {IconButton} from '../../components/Button';
import {Column} from '../../components/Layout';
import {colors, radii, spacing} from '../../constants/theme';

interface AuthLayoutProps {
  title: string;
  message: string;
  onBack?(): void;
  children: ReactNode;
}

export function AuthLayout({title, message, onBack, children}: AuthLayoutProps) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, {paddingTop: insets.top}]}>
      <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
        <View style={[styles.circle, styles.topCircle]} />
        <View style={[styles.circle, styles.bottomCircle]} />
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, {paddingBottom: insets.bottom + spacing.xl}]}>
        <View style={styles.header}>
          {onBack && <IconButton icon={ChevronLeft} label="Back" onPress={onBack} />}
        </View>
        <Logo size={72} />
        <Column gap="xs" style={styles.heading}>
          <AppText role="heading" variant="display">
            {title}
          </AppText>
          <AppText color="textMuted">{message}</AppText>
        </Column>
        {children}
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.background},
  backdrop: {overflow: 'hidden'},
  circle: {position: 'absolute', borderRadius: radii.round, backgroundColor: colors.primarySurface},
  topCircle: {top: -90, right: -110, width: 340, height: 340},
  bottomCircle: {bottom: -150, left: -120, width: 300, height: 300},
  content: {width: '100%', maxWidth: 460, alignSelf: 'center', gap: 14, paddingHorizontal: spacing.xl},
  header: {height: 58, justifyContent: 'center'},
  heading: {marginTop: spacing.xs, marginBottom: spacing.md},
});
