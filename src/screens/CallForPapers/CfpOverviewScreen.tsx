import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import FileText from 'lucide-react-native/icons/file-text';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Share2 from 'lucide-react-native/icons/share-2';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Users from 'lucide-react-native/icons/users';
import type {Cfp} from '../../../domain/api/callForPapers';
import type {RankedAbstract} from '../../../domain/api/decisions';
import {calculateMaxTotal} from '../../../domain/callForPapers';
import {sumBy} from '../../../domain/collections';
import {formatCount, formatNumber, joinDetails} from '../../../domain/text';
import {cfpApi, useOptionalCfp} from '../../api/callForPapers';
import {Banner} from '../../components/Banner';
import {Button, IconButton} from '../../components/Button';
import {Chip} from '../../components/Chip';
import {Row} from '../../components/Layout';
import {ListRow} from '../../components/ListRow';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {EmptyState} from '../../components/StateViews';
import {StatTile} from '../../components/StatTile';
import {useRefetchOnReturn} from '../../hooks/useRefetchOnReturn';
import {useShareEvent} from '../../hooks/useShareEvent';
import {useAppNavigation, type ScreenProps} from '../../navigation/types';
import {DeadlineCard} from './DeadlineCard';

const SCREEN_TITLE = 'Call for papers';

function CfpOverview({cfp}: {cfp: Cfp}) {
  const navigation = useAppNavigation();
  const {eventId, event, criteria} = cfp;
  const shareEvent = useShareEvent(event);
  const rankingQuery = cfpApi.useGetRankingQuery({params: {id: eventId}});
  const assignmentsQuery = cfpApi.useGetAssignmentsQuery({params: {id: eventId}});
  useRefetchOnReturn(assignmentsQuery);
  const {reviewers = [], underassignedCount = 0} = assignmentsQuery.data ?? {};
  const pendingReviewCount = sumBy(reviewers, reviewer => reviewer.assignedCount - reviewer.reviewedCount);
  const openRanking = () => navigation.navigate('Ranking', {eventId});
  const openReviewers = () => navigation.navigate('Reviewers', {eventId, orgId: event.orgId});

  return (
    <Screen
      title={SCREEN_TITLE}
      subtitle={event.title}
      headerRight={
        event.status === 'published' && <IconButton icon={Share2} label="Share event" onPress={shareEvent} />
      }
      footer={
        event.status === 'published' && rankingQuery.data?.items.length === 0 ? (
          <Button icon={Share2} label="Share with authors" onPress={shareEvent} />
        ) : (
          <Button icon={ListOrdered} label="Ranking and decisions" onPress={openRanking} />
        )
      }
      onRefresh={() => Promise.all([rankingQuery.refetch(), assignmentsQuery.refetch()])}>
      {event.status === 'draft' && (
        <Banner tone="warning" message="Authors can submit once the event is published." />
      )}
      <DeadlineCard cfp={cfp} />
      <QueryView query={rankingQuery}>
        {({items}) => {
          const countAbstracts = (predicate: (abstract: RankedAbstract) => unknown) =>
            formatNumber(items.filter(predicate).length);
          const reviewCount = sumBy(items, item => item.reviewCount - item.staleReviewCount);
          return (
            <Row wrap align="stretch">
              <StatTile
                label="Abstracts"
                icon={FileText}
                value={formatNumber(items.length)}
                onPress={openRanking}
              />
              <StatTile
                label="Reviews in"
                icon={ClipboardCheck}
                value={formatNumber(reviewCount)}
                suffix={`of ${formatNumber(reviewCount + pendingReviewCount)}`}
                onPress={openReviewers}
              />
              <StatTile
                label="Accepted"
                icon={CircleCheck}
                value={countAbstracts(({decision}) => decision === 'accepted')}
                onPress={openRanking}
              />
              <StatTile
                label="Scheduled"
                icon={CalendarCheck}
                value={countAbstracts(({sessionId}) => sessionId)}
                onPress={openRanking}
              />
            </Row>
          );
        }}
      </QueryView>
      <ListRow
        icon={SlidersHorizontal}
        title="Deadline and rubric"
        subtitle={joinDetails(
          formatCount(criteria.length, 'criterion', 'criteria'),
          formatCount(calculateMaxTotal(criteria), 'point'),
        )}
        onPress={() => navigation.navigate('CfpSetup', {eventId})}
      />
      <ListRow
        icon={Users}
        title="Reviewers"
        subtitle={
          assignmentsQuery.data &&
          (reviewers.length > 0
            ? formatCount(reviewers.length, 'person', 'people')
            : 'Invite people to score the abstracts')
        }
        trailing={underassignedCount > 0 && <Chip tone="warning" label={`${underassignedCount} to assign`} />}
        onPress={openReviewers}
      />
    </Screen>
  );
}

export function CfpOverviewScreen({navigation, route: {params}}: ScreenProps<'CfpOverview'>) {
  return (
    <QueryView query={useOptionalCfp(params.eventId)} screenTitle={SCREEN_TITLE}>
      {cfp =>
        cfp ? (
          <CfpOverview cfp={cfp} />
        ) : (
          <Screen title={SCREEN_TITLE}>
            <EmptyState
              icon={FileText}
              title="No call for papers yet"
              message="Collect abstracts, have them scored blind, and put the best in your program."
              action={{label: 'Set up the call', onPress: () => navigation.navigate('CfpSetup', params)}}
            />
          </Screen>
        )
      }
    </QueryView>
  );
}
