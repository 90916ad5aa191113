import Pencil from 'lucide-react-native/icons/pencil';
import type {EventDetail} from '../../../domain/api/events';
import {hasAnyRole, ORGANIZER_ROLES} from '../../../domain/roles';
import {IconButton} from '../../components/Button';
import {useAppNavigation} from '../../navigation/types';

export function EditEventButton({event}: {event: EventDetail}) {
  const navigation = useAppNavigation();
  return hasAnyRole(event.viewerRoles, ORGANIZER_ROLES) ? (
    <IconButton
      icon={Pencil}
      label="Edit event"
      onPress={() => navigation.navigate('EventEditor', {eventId: event.id})}
    />
  ) : null;
}
