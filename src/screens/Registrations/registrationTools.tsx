import Users from 'lucide-react-native/icons/users';
import type {EventDetail} from '../../../domain/api/events';
import {ORGANIZER_ROLES} from '../../../domain/roles';
import {useEventStatistics} from '../../api/management';
import {registrationApi} from '../../api/registrations';
import {Chip} from '../../components/Chip';
import {FAILED_REFUND_CHIP} from '../../components/statusChips';
import type {EventTool} from '../Manage/types';

function RegistrationBadge({event}: {event: EventDetail}) {
  const {data} = useEventStatistics(event.id);
  // Preloads the first page, so that the list opens with its rows.
  registrationApi.endpoints.listRegistrations.useInfiniteQuerySubscription({
    params: {id: event.id},
    query: {},
  });
  if (data?.ticketSales?.failedRefundCount) {
    return <Chip {...FAILED_REFUND_CHIP} />;
  }
  return data?.pendingApprovalCount ? (
    <Chip tone="warning" label={`${data.pendingApprovalCount} to approve`} />
  ) : null;
}

export const registrationsTool: EventTool = {
  title: 'Registrations',
  icon: Users,
  roles: ORGANIZER_ROLES,
  Badge: RegistrationBadge,
  openScreen: (navigation, {id}) => navigation.navigate('RegistrationList', {eventId: id}),
};
