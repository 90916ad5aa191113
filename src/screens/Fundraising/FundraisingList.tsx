import type {ComponentProps, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {QueryState} from '../../api/useStoredResponse';
import {ItemList} from '../../components/ItemList';
import {Column} from '../../components/Layout';
import {QueryView} from '../../components/QueryView';
import {SCREEN_GUTTER, spacing} from '../../constants/theme';

type FundraisingListProps<Item> = Pick<
  ComponentProps<typeof ItemList<Item>>,
  'data' | 'renderItem' | 'keyExtractor' | 'onEndReached'
> & {
  query: QueryState<unknown>;
  /** Shown once `query` has answered, when `data` is empty. */
  emptyState: ReactNode;
  /** The content above the rows, which stays visible while they load. */
  children: ReactNode;
};

export function FundraisingList<Item>({
  query,
  emptyState,
  children,
  ...listProps
}: FundraisingListProps<Item>) {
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
