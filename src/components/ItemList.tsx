import {FlashList, type FlashListProps, type FlashListRef} from '@shopify/flash-list';
import {useState, type Ref} from 'react';
import {StyleSheet, View} from 'react-native';
import {SCREEN_GUTTER, spacing} from '../constants/theme';
import {usePullToRefresh} from '../hooks/usePullToRefresh';

interface ItemListProps<Item> extends Omit<FlashListProps<Item>, 'onRefresh' | 'refreshing'> {
  ref?: Ref<FlashListRef<Item>>;
  onRefresh?(): unknown;
}

/**
 * Few rows beyond the viewport keep opening, searching and filtering quick; more keep scrolling free of gaps.
 * With a `drawDistance` of 0, an `initialScrollIndex` near the end leaves the list blank.
 */
const DRAW_DISTANCES = {initial: 60, scrolled: 300};
/** Each batch of the first render costs a layout pass. */
const OVERRIDE_PROPS = {initialDrawBatchSize: 8};

function ItemSeparator() {
  return <View style={styles.separator} />;
}

/** A virtualized list with the screen's gutter and pull to refresh, for a `Screen` with `layout="fill"`. */
export function ItemList<Item>({onRefresh, ...props}: ItemListProps<Item>) {
  const refreshProps = usePullToRefresh(onRefresh);
  const [hasScrolled, setHasScrolled] = useState(false);
  return (
    <FlashList
      drawDistance={DRAW_DISTANCES[hasScrolled ? 'scrolled' : 'initial']}
      overrideProps={OVERRIDE_PROPS}
      onScrollBeginDrag={() => setHasScrolled(true)}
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
