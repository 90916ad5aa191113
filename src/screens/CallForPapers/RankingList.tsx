import type {ListRenderItem} from '@shopify/flash-list';
import Search from 'lucide-react-native/icons/search';
import {useCallback, useMemo, useState} from 'react';
import {ScrollView} from 'react-native';
import type {RankedAbstract} from '../../../domain/api/decisions';
import {DECISION_LABELS} from '../../../domain/callForPapers';
import {groupByKeys} from '../../../domain/collections';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {FilterChip} from '../../components/Chip';
import {SearchField} from '../../components/form/TextField';
import {ItemList} from '../../components/ItemList';
import {Column, Row} from '../../components/Layout';
import {EmptyState} from '../../components/StateViews';
import {useSearchResults} from '../../hooks/useSearchResults';
import {RankingRow} from './RankingRow';

const FILTERS = ['all', 'undecided', 'accepted', 'rejected'] as const;
type DecisionFilter = (typeof FILTERS)[number];

interface RankingListProps {
  abstracts: RankedAbstract[];
  highlightedId: string | undefined;
  /** Null unless the list is in selection mode. */
  selectedIds: readonly string[] | null;
  onChangeSelectedIds(selectedIds: string[] | null): void;
  /** Its identity must be stable. */
  onPressRow(abstractId: string): void;
  onRefresh(): unknown;
}

function getSearchText({title, authorName}: RankedAbstract): string {
  return `${title} ${authorName}`;
}

function listMatchingFilters({decision}: RankedAbstract): DecisionFilter[] {
  return ['all', decision ?? 'undecided'];
}

export function RankingList({
  abstracts,
  highlightedId,
  selectedIds,
  onChangeSelectedIds,
  onPressRow,
  onRefresh,
}: RankingListProps) {
  const [searchQuery, setSearchQuery] = useState('');
  const [filter, setFilter] = useState<DecisionFilter>('all');
  const matchingAbstracts = useSearchResults(abstracts, searchQuery, getSearchText);
  const abstractsByFilter = useMemo(
    () => groupByKeys(matchingAbstracts, listMatchingFilters),
    [matchingAbstracts],
  );
  const visibleAbstracts = abstractsByFilter.get(filter) ?? [];
  const isSelecting = selectedIds !== null;
  const renderRow = useCallback<ListRenderItem<RankedAbstract>>(
    ({item}) => (
      <RankingRow
        abstract={item}
        isHighlighted={item.id === highlightedId}
        isChecked={selectedIds?.includes(item.id)}
        onPress={onPressRow}
      />
    ),
    [highlightedId, selectedIds, onPressRow],
  );

  const header = (
    <Column>
      <SearchField label="Search titles and authors" value={searchQuery} onChange={setSearchQuery} />
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <Row role="radiogroup" aria-label="Decision" gap="xs">
          {FILTERS.map(value => (
            <FilterChip
              key={value}
              label={`${value === 'all' ? 'All' : DECISION_LABELS[value]} ${abstractsByFilter.get(value)?.length ?? 0}`}
              isSelected={filter === value}
              onPress={() => setFilter(value)}
            />
          ))}
        </Row>
      </ScrollView>
      <Row gap="xxs" wrap>
        <AppText variant="detail" color="textMuted" grow>
          {selectedIds ? `${selectedIds.length} selected` : 'Highest mean first'}
        </AppText>
        {isSelecting && (
          <Button
            isCompact
            variant="text"
            label="Select all"
            onPress={() => onChangeSelectedIds(visibleAbstracts.map(({id}) => id))}
          />
        )}
        <Button
          isCompact
          variant="secondary"
          label={isSelecting ? 'Cancel' : 'Select'}
          onPress={() => onChangeSelectedIds(isSelecting ? null : [])}
        />
      </Row>
    </Column>
  );
  return (
    <ItemList
      data={visibleAbstracts}
      keyExtractor={({id}) => id}
      onRefresh={onRefresh}
      ListHeaderComponent={header}
      renderItem={renderRow}
      ListEmptyComponent={
        <EmptyState icon={Search} title="Nothing matches" message="Try another word or filter." />
      }
    />
  );
}
