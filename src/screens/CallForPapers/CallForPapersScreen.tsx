import PenLine from 'lucide-react-native/icons/pen-line';
import {MAX_ABSTRACT_LENGTH} from '../../../domain/api/callForPapers';
import {isCfpOpen} from '../../../domain/callForPapers';
import {formatCount} from '../../../domain/text';
import {useCfp, useOwnAbstracts} from '../../api/callForPapers';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card, Section} from '../../components/Card';
import {ValueRow} from '../../components/ListRow';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useLocalRecord} from '../../hooks/useLocalRecord';
import type {ScreenProps} from '../../navigation/types';
import {EventSpeakerLink} from '../SpeakerPortal/SpeakerPortalCard';
import {ABSTRACT_DRAFT_RECORD} from './abstractDraft';
import {DeadlineCard} from './DeadlineCard';
import {OwnAbstractCard} from './OwnAbstractCard';

const SCREEN_TITLE = 'Call for papers';

export function CallForPapersScreen({navigation, route}: ScreenProps<'CallForPapers'>) {
  const {eventId} = route.params;
  const cfpQuery = useCfp(eventId);
  const abstractsQuery = useOwnAbstracts();
  const draft = useLocalRecord(ABSTRACT_DRAFT_RECORD, eventId);
  const currentTimeMs = useCurrentTime();
  const abstracts = abstractsQuery.data?.items.filter(abstract => abstract.eventId === eventId) ?? [];
  const startLabel = abstracts.length > 0 ? 'Write another abstract' : 'Write an abstract';
  const isOpen = cfpQuery.data !== undefined && isCfpOpen(cfpQuery.data, currentTimeMs);
  const openEditor = () => navigation.navigate('AbstractEditor', {eventId});
  const footer = isOpen ? (
    <Button icon={PenLine} label={draft ? 'Continue your abstract' : startLabel} onPress={openEditor} />
  ) : (
    draft && <Button variant="secondary" label="View the text you didn’t send" onPress={openEditor} />
  );

  return (
    <QueryView query={cfpQuery} screenTitle={SCREEN_TITLE}>
      {cfp => (
        <Screen
          title={SCREEN_TITLE}
          subtitle={cfp.event.title}
          footer={footer}
          onRefresh={() => Promise.all([cfpQuery.refetch(), abstractsQuery.refetch()])}>
          <DeadlineCard cfp={cfp} />
          <EventSpeakerLink eventId={eventId} />
          <QueryView query={abstractsQuery}>
            {() =>
              abstracts.length > 0 && (
                <Section title="Your abstracts">
                  {abstracts.map(abstract => (
                    <OwnAbstractCard key={abstract.id} abstract={abstract} subtitle={abstract.body} />
                  ))}
                </Section>
              )
            }
          </QueryView>
          {isOpen && (
            <Section title="What to send">
              {cfp.description !== '' && <AppText selectable>{cfp.description}</AppText>}
              <AppText color="textMuted">
                A title and an abstract of up to {formatCount(MAX_ABSTRACT_LENGTH, 'character')}. You don’t
                need a ticket, and you can edit or withdraw until the deadline.
              </AppText>
            </Section>
          )}
          <Section title="How abstracts are scored">
            <Card>
              {cfp.criteria.map(({name, maxScore}) => (
                <ValueRow key={name} label={name} value={`Up to ${formatCount(maxScore, 'point')}`} />
              ))}
            </Card>
          </Section>
        </Screen>
      )}
    </QueryView>
  );
}
