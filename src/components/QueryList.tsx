import type {ComponentProps, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {QueryState} from '../api/useStoredResponse';
import {ItemList} from './ItemList';
import {Column} from './Layout';
import {QueryView} from './QueryView';
import {SCREEN_GUTTER, spacing} from '../constants/theme';

type QueryListProps<Item> = Pick<
  ComponentProps<typeof ItemList<Item>>,
  'data' | 'renderItem' | 'keyExtractor' | 'onEndReached'
> & {
  query: QueryState<unknown>;
  /** Shown once `query` has answered, when `data` is empty. */
  emptyState: ReactNode;
  /** The content above the rows, which stays visible while they load. */
  children: ReactNode;
};

export function QueryList<Item>({query, emptyState, children, ...listProps}: QueryListProps<Item>) {
  return (
    <ItemList
      {...listProps}
      contentContainerStyle={styles.content}
      onRefresh={query.refetch}
      ListHeaderComponent={<Column gap="md">{children}</Column>}
      ListFooterComponent={
        <QueryView query={query}>{() => (listProps.data?.length ? null : emptyState)}</QueryView>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: SCREEN_GUTTER, paddingTop: spacing.xxs, paddingBottom: spacing.xl},
});
