import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SCREEN_GUTTER, spacing} from '../constants/theme';
import {FormScrollView} from './form/FormScrollView';

/** Scrolling content with an optional sticky footer, for the detail side of a `SplitView`. */
export function DetailPane({footer, children}: {footer?: ReactNode; children: ReactNode}) {
  return (
    <>
      <FormScrollView contentContainerStyle={styles.content}>{children}</FormScrollView>
      {footer ? <View style={styles.content}>{footer}</View> : null}
    </>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.md, paddingHorizontal: SCREEN_GUTTER, paddingVertical: spacing.md},
});
