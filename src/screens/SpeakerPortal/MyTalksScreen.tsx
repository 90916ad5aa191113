import Mic from 'lucide-react-native/icons/mic';
import type {OwnAbstract} from '../../../domain/api/callForPapers';
import type {SpeakerPortal} from '../../../domain/api/speakerPortal';
import {useOwnAbstracts} from '../../api/callForPapers';
import {useOwnSpeakers} from '../../api/speakerPortal';
import {Section} from '../../components/Card';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {EmptyState} from '../../components/StateViews';
import {OwnAbstractCard} from '../CallForPapers/OwnAbstractCard';
import {SpeakerPortalCard} from './SpeakerPortalCard';

function TalkSections({speakers, abstracts}: {speakers: SpeakerPortal[]; abstracts: OwnAbstract[]}) {
  if (speakers.length + abstracts.length === 0) {
    return (
      <EmptyState
        icon={Mic}
        title="No talks yet"
        message="Submit an abstract under Papers on an event’s page. Invitations to speak also appear here."
      />
    );
  }
  return (
    <>
      {speakers.length > 0 && (
        <Section title="Speaking at">
          {speakers.map(speaker => (
            <SpeakerPortalCard key={speaker.id} title={speaker.event.title} speaker={speaker} />
          ))}
        </Section>
      )}
      {abstracts.length > 0 && (
        <Section title="Abstracts">
          {abstracts.map(abstract => (
            <OwnAbstractCard key={abstract.id} abstract={abstract} subtitle={abstract.eventTitle} />
          ))}
        </Section>
      )}
    </>
  );
}

export function MyTalksScreen() {
  const speakersQuery = useOwnSpeakers();
  const abstractsQuery = useOwnAbstracts();
  return (
    <Screen
      title="My talks"
      onRefresh={() => Promise.all([speakersQuery.refetch(), abstractsQuery.refetch()])}>
      <QueryView query={speakersQuery}>
        {speakers => (
          <QueryView query={abstractsQuery}>
            {abstracts => <TalkSections speakers={speakers.items} abstracts={abstracts.items} />}
          </QueryView>
        )}
      </QueryView>
    </Screen>
  );
}
