import Mic from 'lucide-react-native/icons/mic';
import type {SpeakerPortal} from '../../../domain/api/speakerPortal';
import {describeMissingMaterials} from '../../../domain/speakerMaterials';
import {formatCount, joinDetails} from '../../../domain/text';
import {useOwnSpeakers} from '../../api/speakerPortal';
import {Card} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {useAppNavigation} from '../../navigation/types';

export function SpeakerPortalCard({title, speaker}: {title: string; speaker: SpeakerPortal}) {
  const navigation = useAppNavigation();
  const missingMaterials = describeMissingMaterials(speaker);
  return (
    <Card variant="outlined">
      <ListRow
        icon={Mic}
        title={title}
        subtitle={joinDetails(
          formatCount(speaker.sessions.length, 'session'),
          missingMaterials ? `Add your ${missingMaterials}` : 'Everything is in',
        )}
        onPress={() => navigation.navigate('SpeakerPortal', {speakerId: speaker.id})}
      />
    </Card>
  );
}

/** The event page's link to the portal, shown only to the event's speakers. */
export function EventSpeakerLink({eventId}: {eventId: string}) {
  const speaker = useOwnSpeakers().data?.items.find(candidate => candidate.eventId === eventId);
  return speaker ? <SpeakerPortalCard title="You’re speaking here" speaker={speaker} /> : null;
}
