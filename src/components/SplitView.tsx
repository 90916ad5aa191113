import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {colors} from '../constants/theme';

const LIST_PANE_WIDTH = 380;

/** True when the window fits a list and its detail side by side. Otherwise a row opens the detail as a screen. */
export function useIsSplitLayout(): boolean {
  return useWindowDimensions().width >= 2 * LIST_PANE_WIDTH;
}

/** `list` beside `detail` on a tablet, and only `list` on a phone. For a `Screen` with `layout="fill"` and `width="wide"`. */
export function SplitView({
  list,
  detail,
  isListOnly,
}: {
  list: ReactNode;
  detail: ReactNode;
  isListOnly?: boolean;
}) {
  const isSplit = useIsSplitLayout() && !isListOnly;
  return (
    <View style={styles.container}>
      <View style={isSplit ? styles.listPane : styles.fill}>{list}</View>
      {isSplit && <View style={styles.fill}>{detail}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1, flexDirection: 'row'},
  fill: {flex: 1},
  listPane: {width: LIST_PANE_WIDTH, borderRightWidth: 1, borderRightColor: colors.border},
});
