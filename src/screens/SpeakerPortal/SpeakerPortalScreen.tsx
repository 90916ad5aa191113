import CircleCheck from 'lucide-react-native/icons/circle-check';
import UserPen from 'lucide-react-native/icons/user-pen';
import {describeMissingMaterials} from '../../../domain/speakerMaterials';
import {useSpeakerPortal} from '../../api/speakerPortal';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card, Section} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import type {ScreenProps} from '../../navigation/types';
import {SpeakerAdministration} from './SpeakerAdministration';
import {SpeakerSessionCard} from './SpeakerSessionCard';

export function SpeakerPortalScreen({navigation, route}: ScreenProps<'SpeakerPortal'>) {
  const {speakerId, isOrganizer} = route.params;
  const query = useSpeakerPortal(speakerId);
  const title = isOrganizer ? 'Speaker' : 'Speaker portal';
  return (
    <QueryView query={query} screenTitle={title}>
      {speaker => {
        const {name, affiliation, bio, photoUrl, sessions, eventId} = speaker;
        const missingMaterials = describeMissingMaterials(speaker);
        return (
          <Screen title={title} subtitle={speaker.event.title} onRefresh={query.refetch}>
            {missingMaterials ? (
              <Banner tone="warning" message={`Still to add: ${missingMaterials}`} />
            ) : (
              <Banner tone="success" icon={CircleCheck} message="Everything is in" />
            )}
            <Card>
              <ListRow
                leading={<Avatar name={name} imageUrl={photoUrl} size={64} />}
                title={name}
                subtitle={affiliation}
              />
              {bio !== '' && <AppText numberOfLines={5}>{bio}</AppText>}
              <Button
                variant={bio ? 'secondary' : 'primary'}
                icon={UserPen}
                label={bio ? 'Edit bio and photo' : 'Add bio and photo'}
                onPress={() => navigation.navigate('SpeakerEditor', {eventId, speakerId, isOrganizer})}
              />
            </Card>
            <Section title={isOrganizer ? 'Sessions' : 'Your sessions'}>
              {sessions.length === 0 && (
                <AppText color="textMuted">
                  None yet. Slides can be added once a session is assigned in the program.
                </AppText>
              )}
              {sessions.map(session => (
                <SpeakerSessionCard key={session.id} speaker={speaker} session={session} />
              ))}
            </Section>
            {isOrganizer && <SpeakerAdministration speaker={speaker} />}
          </Screen>
        );
      }}
    </QueryView>
  );
}
