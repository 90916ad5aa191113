import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import {memo, useCallback, useMemo, useState} from 'react';
import {decisionRoutes, type RankedAbstract} from '../../../domain/api/decisions';
import {hasUnsentDecision} from '../../../domain/callForPapers';
import {indexById, toggleItem} from '../../../domain/collections';
import {cfpApi} from '../../api/callForPapers';
import {IconButton} from '../../components/Button';
import {DetailPane} from '../../components/DetailPane';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {SplitView, useIsSplitLayout} from '../../components/SplitView';
import {EmptyState} from '../../components/StateViews';
import {useShareDownload} from '../../hooks/useShareDownload';
import {useAppNavigation, type ScreenProps} from '../../navigation/types';
import {AbstractDecisionView} from './AbstractDecisionScreen';
import {BulkDecisionButtons, SendDecisionsButton} from './DecisionButtons';
import {RankingList} from './RankingList';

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
  const isSplit = useIsSplitLayout();
  const [openId, setOpenId] = useState<string>();
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const isSelecting = selectedIds !== null;
  const unsentAbstracts = abstracts.filter(hasUnsentDecision);
  const csvExport = useShareDownload(decisionRoutes.exportRanking, {params: {id: eventId}}, 'Abstracts.csv');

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

  const abstractsById = useMemo(() => indexById(abstracts), [abstracts]);
  const footer = selectedIds ? (
    <BulkDecisionButtons
      eventId={eventId}
      abstractIds={selectedIds.filter(id => abstractsById.has(id))}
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
          <RankingList
            abstracts={abstracts}
            highlightedId={isSplit ? openId : undefined}
            selectedIds={selectedIds}
            onChangeSelectedIds={setSelectedIds}
            onPressRow={pressRow}
            onRefresh={onRefresh}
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
