import Mail from 'lucide-react-native/icons/mail';
import {useEvent} from '../../api/events';
import {Button} from '../../components/Button';
import {useOpenUrl} from '../../hooks/useOpenUrl';

/** Renders nothing when the organization has no contact email. */
export function EmailOrganizerButton({eventId}: {eventId: string}) {
  const event = useEvent(eventId).data;
  const openUrl = useOpenUrl();
  return event?.organizationEmail ? (
    <Button
      variant="secondary"
      icon={Mail}
      label="Email the organizer"
      onPress={() => openUrl(`mailto:${event.organizationEmail}?subject=${encodeURIComponent(event.title)}`)}
    />
  ) : null;
}
