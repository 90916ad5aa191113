import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import FileText from 'lucide-react-native/icons/file-text';
import type {EventDetail} from '../../../domain/api/events';
import {needsReview} from '../../../domain/callForPapers';
import {ORGANIZER_ROLES} from '../../../domain/roles';
import {cfpApi} from '../../api/callForPapers';
import {Chip} from '../../components/Chip';
import type {EventTool} from '../Manage/types';

function UndecidedBadge({event}: {event: EventDetail}) {
  const {currentData} = cfpApi.useGetRankingQuery(
    {params: {id: event.id}},
    {skip: !event.features.includes('cfp')},
  );
  const count = currentData?.items.filter(({decision}) => !decision).length;
  return count ? <Chip tone="info" label={`${count} to decide`} /> : null;
}

function UnreviewedBadge({event}: {event: EventDetail}) {
  const count = cfpApi
    .useGetReviewQueueQuery({params: {id: event.id}})
    .currentData?.items.filter(needsReview).length;
  return count ? <Chip tone="warning" label={`${count} to review`} /> : null;
}

export const cfpTool: EventTool = {
  title: 'Call for papers',
  icon: FileText,
  roles: ORGANIZER_ROLES,
  Badge: UndecidedBadge,
  openScreen: (navigation, {id}) => navigation.navigate('CfpOverview', {eventId: id}),
};

export const reviewTool: EventTool = {
  title: 'Review abstracts',
  icon: ClipboardCheck,
  roles: ['reviewer'],
  Badge: UnreviewedBadge,
  openScreen: (navigation, {id}) => navigation.navigate('ReviewQueue', {eventId: id}),
};
