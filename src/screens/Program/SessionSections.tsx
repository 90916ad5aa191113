import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Speaker} from '../../../domain/api/program';
import type {IndexedSession} from '../../../domain/program/programIndex';
import {joinDetails} from '../../../domain/text';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {Button} from '../../components/Button';
import {Card, Section} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {RemoteImage} from '../../components/RemoteImage';
import {radii} from '../../constants/theme';
import {useProgramContext} from './programContext';
import {SchedulableSessionCard} from './SchedulableSessionCard';
import {SessionSheet} from './SessionSheet';

const PREVIEW_SESSION_COUNT = 3;

interface RelatedSessionsProps {
  title: string;
  sessions: readonly IndexedSession[];
  formatDetails(session: IndexedSession): string;
}

export function RelatedSessions({title, sessions, formatDetails}: RelatedSessionsProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const expandButton = sessions.length > PREVIEW_SESSION_COUNT && (
    <Button
      isCompact
      variant="text"
      label={`See all ${sessions.length}`}
      onPress={() => setIsSheetOpen(true)}
    />
  );
  return sessions.length === 0 ? null : (
    <Section title={title} trailing={expandButton}>
      {sessions.slice(0, PREVIEW_SESSION_COUNT).map(session => (
        <SchedulableSessionCard key={session.id} session={session} details={formatDetails(session)} />
      ))}
      {isSheetOpen && (
        <SessionSheet
          title={title}
          rows={sessions}
          formatDetails={formatDetails}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Section>
  );
}

/** The photo lies over the initials, which therefore show when it cannot load. */
function SpeakerPhoto({speaker: {name, photoUrl}}: {speaker: Speaker}) {
  return (
    <View style={styles.photo}>
      <Avatar name={name} size={56} />
      {photoUrl ? <RemoteImage url={photoUrl} style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
}

export function SpeakerSection({session: {id, speakers, speakerIds}}: {session: IndexedSession}) {
  const {index} = useProgramContext();
  const otherSessions = index.sessions.filter(
    other => other.id !== id && other.speakerIds.some(speakerId => speakerIds.includes(speakerId)),
  );
  const hasOneSpeaker = speakers.length === 1;
  return speakers.length === 0 ? null : (
    <>
      <Section title={hasOneSpeaker ? 'Speaker' : 'Speakers'}>
        {speakers.map(speaker => (
          <Card key={speaker.id} variant="outlined">
            <ListRow
              leading={<SpeakerPhoto speaker={speaker} />}
              title={speaker.name}
              subtitle={speaker.affiliation}
            />
            {speaker.bio ? <AppText variant="detail">{speaker.bio}</AppText> : null}
          </Card>
        ))}
      </Section>
      <RelatedSessions
        title={hasOneSpeaker ? 'More from this speaker' : 'More from these speakers'}
        sessions={otherSessions}
        formatDetails={other => joinDetails(other.dayText, other.startText, other.room?.name)}
      />
    </>
  );
}

const styles = StyleSheet.create({photo: {overflow: 'hidden', borderRadius: radii.round}});
