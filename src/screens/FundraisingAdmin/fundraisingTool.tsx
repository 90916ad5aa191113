import Gavel from 'lucide-react-native/icons/gavel';
import type {EventDetail} from '../../../domain/api/events';
import {ORGANIZER_ROLES} from '../../../domain/roles';
import {fundraisingApi} from '../../api/fundraising';
import {Chip} from '../../components/Chip';
import type {EventTool} from '../Manage/types';
import {useDonationPreload} from './useContributions';

function UnpaidItemBadge({event}: {event: EventDetail}) {
  const request = {params: {id: event.id}};
  const options = {skip: !event.features.includes('fundraising')};
  const {data} = fundraisingApi.useListAuctionItemsQuery(request, options);
  useDonationPreload(event.id, options);
  const unpaidCount = data?.items.filter(item => item.status === 'awaiting_payment').length;
  return unpaidCount ? <Chip tone="warning" label={`${unpaidCount} unpaid`} /> : null;
}

export const fundraisingTool: EventTool = {
  title: 'Fundraising',
  icon: Gavel,
  roles: ORGANIZER_ROLES,
  openScreen: (navigation, event) => navigation.navigate('ManageFundraising', {eventId: event.id}),
  Badge: UnpaidItemBadge,
};
