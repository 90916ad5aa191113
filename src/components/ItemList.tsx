import {FlashList, type FlashListProps, type FlashListRef} from '@shopify/flash-list';
import type {Ref} from 'react';
import {StyleSheet, View} from 'react-native';
import {SCREEN_GUTTER, spacing} from '../constants/theme';
import {usePullToRefresh} from '../hooks/usePullToRefresh';

interface ItemListProps<Item> extends Omit<FlashListProps<Item>, 'onRefresh' | 'refreshing'> {
  ref?: Ref<FlashListRef<Item>>;
  onRefresh?(): unknown;
}

function ItemSeparator() {
  return <View style={styles.separator} />;
}

/** A virtualized list with the screen's gutter and pull to refresh, for a `Screen` with `layout="fill"`. */
export function ItemList<Item>({onRefresh, ...props}: ItemListProps<Item>) {
  const refreshProps = usePullToRefresh(onRefresh);
  return (
    <FlashList
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={styles.content}
      ItemSeparatorComponent={ItemSeparator}
      ListHeaderComponentStyle={styles.header}
      {...(onRefresh && refreshProps)}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: SCREEN_GUTTER, paddingTop: spacing.md, paddingBottom: spacing.xl},
  header: {paddingBottom: spacing.md},
  separator: {height: spacing.sm},
});
