import {useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

/** `display: 'none'` would reset scroll offsets on iOS. `visibility` removes the content from a browser's tab order. */
const HIDDEN_STYLE = {opacity: 0, pointerEvents: 'none', visibility: 'hidden'} as const;

/**
 * Fills its parent. While `isHidden`, it keeps the `children` that it last showed mounted, with their state and scroll
 * offsets, and ignores newer ones.
 */
export function RetainedView({isHidden, children}: {isHidden: boolean; children: ReactNode}) {
  const [shownChildren, setShownChildren] = useState<ReactNode>(null);
  if (!isHidden && shownChildren !== children) {
    setShownChildren(children);
  }
  return (
    <View
      collapsable={false}
      aria-hidden={isHidden}
      style={[StyleSheet.absoluteFill, isHidden && HIDDEN_STYLE]}>
      {shownChildren}
    </View>
  );
}
