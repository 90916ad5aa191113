import X from 'lucide-react-native/icons/x';
import type {ReactNode} from 'react';
import {KeyboardAvoidingView, Modal, Pressable, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, radii, SCREEN_GUTTER, sizes, spacing} from '../constants/theme';
import {AppText} from './AppText';
import {IconButton} from './Button';
import {FormScrollView} from './form/FormScrollView';
import {Column, Row} from './Layout';
import {ListRow, type ListRowProps} from './ListRow';
import {OverlayHost} from './OverlayHost';

interface SheetProps {
  title: string;
  /** `fill` takes the full height and leaves padding and scrolling to the children, as a list needs. */
  layout?: 'scroll' | 'fill';
  footer?: ReactNode;
  onClose(): void;
  children: ReactNode;
}

/** A bottom sheet, open while mounted. It has no native transition, during which iOS could present nothing else. */
export function Sheet({title, layout = 'scroll', footer, onClose, children}: SheetProps) {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, {paddingTop: insets.top + spacing.xl}]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={[StyleSheet.absoluteFill, styles.dismissArea]}
        />
        <View
          style={[
            styles.sheet,
            layout === 'fill' && styles.fill,
            {paddingBottom: Math.max(insets.bottom, spacing.md)},
          ]}>
          <Row style={styles.header}>
            <AppText role="heading" variant="title" grow>
              {title}
            </AppText>
            <IconButton icon={X} label="Close" onPress={onClose} />
          </Row>
          {layout === 'scroll' ? (
            <FormScrollView contentContainerStyle={styles.content}>{children}</FormScrollView>
          ) : (
            children
          )}
          {footer ? (
            <Column gap="xs" style={styles.footer}>
              {footer}
            </Column>
          ) : null}
        </View>
      </KeyboardAvoidingView>
      <OverlayHost toastPosition={layout === 'fill' ? 'bottom' : 'top'} />
    </Modal>
  );
}

export type MenuItem = ListRowProps & {onPress(): void};

/** A sheet of actions that closes when one is chosen. Falsy `items` are skipped. */
export function MenuSheet({
  title,
  items,
  onClose,
}: {
  title: string;
  items: (MenuItem | false | null | undefined)[];
  onClose(): void;
}) {
  const chooseItem = (item: MenuItem) => {
    onClose();
    item.onPress();
  };
  return (
    <Sheet title={title} onClose={onClose}>
      {items.map(item => item && <ListRow key={item.title} {...item} onPress={() => chooseItem(item)} />)}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  backdrop: {flex: 1, alignItems: 'center', justifyContent: 'flex-end', backgroundColor: colors.backdrop},
  dismissArea: {outlineWidth: 0, outlineStyle: 'solid'},
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.narrowContent,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  fill: {flex: 1},
  header: {paddingHorizontal: SCREEN_GUTTER, paddingTop: spacing.lg, paddingBottom: spacing.sm},
  content: {gap: spacing.md, paddingHorizontal: SCREEN_GUTTER, paddingBottom: spacing.xs},
  footer: {paddingHorizontal: SCREEN_GUTTER, paddingTop: spacing.sm},
});
