import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Search from 'lucide-react-native/icons/search';
import {memo, useCallback, useState} from 'react';
import {ScrollView} from 'react-native';
import {decisionRoutes, type RankedAbstract} from '../../../domain/api/decisions';
import {DECISION_LABELS, hasUnsentDecision} from '../../../domain/callForPapers';
import {toggleItem} from '../../../domain/collections';
import {cfpApi} from '../../api/callForPapers';
import {shareDownload} from '../../api/fileTransfers';
import {AppText} from '../../components/AppText';
import {Button, IconButton} from '../../components/Button';
import {FilterChip} from '../../components/Chip';
import {DetailPane} from '../../components/DetailPane';
import {SearchField} from '../../components/form/TextField';
import {ItemList} from '../../components/ItemList';
import {Column, Row} from '../../components/Layout';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {SplitView, useIsSplitLayout} from '../../components/SplitView';
import {EmptyState} from '../../components/StateViews';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useSearchResults} from '../../hooks/useSearchResults';
import {useAppNavigation, type ScreenProps} from '../../navigation/types';
import {useAppDispatch} from '../../store/hooks';
import {AbstractDecisionView} from './AbstractDecisionScreen';
import {BulkDecisionButtons, SendDecisionsButton} from './DecisionButtons';
import {RankingRow} from './RankingRow';

const FILTERS = ['all', 'undecided', 'accepted', 'rejected'] as const;
type DecisionFilter = (typeof FILTERS)[number];

function filterByDecision(abstracts: RankedAbstract[], filter: DecisionFilter): RankedAbstract[] {
  return filter === 'all'
    ? abstracts
    : abstracts.filter(({decision}) => (decision ?? 'undecided') === filter);
}

function Ranking({
  eventId,
  abstracts,
  onRefresh,
}: {
  eventId: string;
  abstracts: RankedAbstract[];
  onRefresh(): unknown;
}) {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const isSplit = useIsSplitLayout();
  const [searchQuery, setSearchQuery] = useState('');
  const [filter, setFilter] = useState<DecisionFilter>('all');
  const [openId, setOpenId] = useState<string>();
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const isSelecting = selectedIds !== null;
  const matchingAbstracts = useSearchResults(abstracts, searchQuery, getSearchText);
  const visibleAbstracts = filterByDecision(matchingAbstracts, filter);
  const unsentAbstracts = abstracts.filter(hasUnsentDecision);
  const csvExport = useAsyncAction(() =>
    dispatch(shareDownload(decisionRoutes.exportRanking, {params: {id: eventId}}, 'Abstracts.csv')),
  );

  const pressRow = useCallback(
    (abstractId: string) => {
      if (isSelecting) {
        setSelectedIds(ids => toggleItem(ids ?? [], abstractId));
      } else if (isSplit) {
        setOpenId(abstractId);
      } else {
        navigation.navigate('AbstractDecision', {abstractId});
      }
    },
    [isSelecting, isSplit, navigation],
  );

  const header = (
    <Column>
      <SearchField label="Search titles and authors" value={searchQuery} onChange={setSearchQuery} />
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <Row role="radiogroup" aria-label="Decision" gap="xs">
          {FILTERS.map(value => (
            <FilterChip
              key={value}
              label={`${value === 'all' ? 'All' : DECISION_LABELS[value]} ${filterByDecision(matchingAbstracts, value).length}`}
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
            onPress={() => setSelectedIds(visibleAbstracts.map(({id}) => id))}
          />
        )}
        <Button
          isCompact
          variant="secondary"
          label={isSelecting ? 'Cancel' : 'Select'}
          onPress={() => setSelectedIds(isSelecting ? null : [])}
        />
      </Row>
    </Column>
  );
  const footer = selectedIds ? (
    <BulkDecisionButtons
      eventId={eventId}
      abstractIds={abstracts.map(({id}) => id).filter(id => selectedIds.includes(id))}
      onSaved={() => setSelectedIds(null)}
    />
  ) : (
    unsentAbstracts.length > 0 && <SendDecisionsButton eventId={eventId} unsentAbstracts={unsentAbstracts} />
  );

  return (
    <Screen
      title="Ranking"
      layout="fill"
      width="wide"
      footer={footer}
      headerRight={
        <IconButton
          icon={Download}
          label="Export CSV"
          disabled={csvExport.isRunning}
          onPress={csvExport.run}
        />
      }>
      <SplitView
        list={
          <ItemList
            data={visibleAbstracts}
            keyExtractor={({id}) => id}
            onRefresh={onRefresh}
            ListHeaderComponent={header}
            renderItem={({item}) => (
              <RankingRow
                abstract={item}
                isHighlighted={isSplit && item.id === openId}
                isChecked={selectedIds?.includes(item.id)}
                onPress={pressRow}
              />
            )}
            ListEmptyComponent={
              <EmptyState icon={Search} title="Nothing matches" message="Try another word or filter." />
            }
          />
        }
        detail={
          openId ? (
            <DetailPane key={openId}>
              <AbstractDecisionView abstractId={openId} />
            </DetailPane>
          ) : (
            <EmptyState
              icon={FileText}
              title="Choose an abstract"
              message="Read it with its reviews, then decide."
            />
          )
        }
      />
    </Screen>
  );
}

function getSearchText({title, authorName}: RankedAbstract): string {
  return `${title} ${authorName}`;
}

/** A refetch that returns the same rows does not render the list again. */
const MemoizedRanking = memo(Ranking);

export function RankingScreen({route}: ScreenProps<'Ranking'>) {
  const {eventId} = route.params;
  const query = cfpApi.useGetRankingQuery({params: {id: eventId}});
  return (
    <QueryView query={query} screenTitle="Ranking">
      {({items}) =>
        items.length > 0 ? (
          <MemoizedRanking eventId={eventId} abstracts={items} onRefresh={query.refetch} />
        ) : (
          <Screen title="Ranking" onRefresh={query.refetch}>
            <EmptyState
              icon={ListOrdered}
              title="No abstracts yet"
              message="Share the event. Authors submit under Papers on its page."
            />
          </Screen>
        )
      }
    </QueryView>
  );
}
