import Video from 'lucide-react-native/icons/video';
import {useEvent} from '../../api/events';
import {Button} from '../../components/Button';
import {useJoinOnlineEvent} from '../Event/useJoinOnlineEvent';

/** Renders nothing for an event without a join link. */
export function JoinOnlineButton({eventId}: {eventId: string}) {
  const joinUrl = useEvent(eventId).data?.joinUrl;
  const joinOnlineEvent = useJoinOnlineEvent(eventId);
  return joinUrl ? (
    <Button icon={Video} label="Join online" onPress={() => joinOnlineEvent(joinUrl)} />
  ) : null;
}
