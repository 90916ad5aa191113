import Plus from 'lucide-react-native/icons/plus';
import {hasAnyRole, ORGANIZER_ROLES} from '../../../domain/roles';
import {useEvent} from '../../api/events';
import {Button} from '../../components/Button';
import {Screen} from '../../components/Screen';
import type {ScreenProps} from '../../navigation/types';
import {PostList} from './PostList';

export function EventFeedScreen({route, navigation}: ScreenProps<'EventFeed'>) {
  const {eventId} = route.params;
  const event = useEvent(eventId).data;
  const isOrganizer = hasAnyRole(event?.viewerRoles ?? [], ORGANIZER_ROLES);
  const isDraft = event?.status === 'draft';
  const organizerMessage = isDraft
    ? 'You can post here once the event is published.'
    : 'Post parking tips, room changes or a thank-you for everyone with a ticket.';
  return (
    <Screen
      title="Feed"
      subtitle={event?.title}
      layout="fill"
      footer={
        isOrganizer &&
        !isDraft && (
          <Button icon={Plus} label="New post" onPress={() => navigation.navigate('PostEditor', {eventId})} />
        )
      }>
      <PostList
        eventId={eventId}
        emptyMessage={isOrganizer ? organizerMessage : 'News from the organizers will appear here.'}
      />
    </Screen>
  );
}
