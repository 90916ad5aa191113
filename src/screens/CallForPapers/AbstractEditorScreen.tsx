import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import {isCfpOpen, isDecided} from '../../../domain/callForPapers';
import {useCfp, useOwnAbstracts} from '../../api/callForPapers';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card, Section} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {confirmDiscard} from '../../components/confirmation';
import {Row} from '../../components/Layout';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {LoadingState} from '../../components/StateViews';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useLocalRecord} from '../../hooks/useLocalRecord';
import type {ScreenProps} from '../../navigation/types';
import {useAppDispatch} from '../../store/hooks';
import {saveLocalRecord} from '../../store/localRecordsSlice';
import {EventSpeakerLink} from '../SpeakerPortal/SpeakerPortalCard';
import {ABSTRACT_STATUS_CHIPS} from './abstractChips';
import {ABSTRACT_DRAFT_RECORD} from './abstractDraft';
import {AbstractForm, type AbstractFormProps} from './AbstractForm';
import {AbstractText} from './AbstractText';

const SCREEN_TITLE = 'Your abstract';

function LockedAbstract({cfp, abstract, draft}: AbstractFormProps) {
  const dispatch = useAppDispatch();
  const removal = useAsyncAction(
    async () =>
      (await confirmDiscard()) &&
      dispatch(saveLocalRecord(ABSTRACT_DRAFT_RECORD, null, abstract?.id ?? cfp.eventId)),
  );
  const reason =
    abstract && isDecided(abstract)
      ? 'The organizers have made their decision'
      : 'The call for papers has closed';
  return (
    <Screen title={SCREEN_TITLE} subtitle={cfp.event.title}>
      <Banner tone="neutral" icon={LockKeyhole} message={`${reason}, so this can’t be changed.`} />
      {abstract?.status === 'accepted' && <EventSpeakerLink eventId={cfp.eventId} />}
      {abstract && (
        <AbstractText {...abstract}>
          <Row>
            <Chip {...ABSTRACT_STATUS_CHIPS[abstract.status]} />
          </Row>
        </AbstractText>
      )}
      {draft && (
        <Section
          title="Text you didn’t send"
          trailing={<Button isCompact variant="dangerText" label="Discard" onPress={removal.run} />}>
          <Card>
            <AbstractText {...draft} />
          </Card>
        </Section>
      )}
    </Screen>
  );
}

export function AbstractEditorScreen({route}: ScreenProps<'AbstractEditor'>) {
  const {eventId, abstractId} = route.params;
  const cfpQuery = useCfp(eventId);
  const abstractsQuery = useOwnAbstracts();
  const draft = useLocalRecord(ABSTRACT_DRAFT_RECORD, abstractId ?? eventId);
  const currentTimeMs = useCurrentTime();
  const abstract = abstractsQuery.data?.items.find(({id}) => id === abstractId);
  return (
    <QueryView query={cfpQuery} screenTitle={SCREEN_TITLE}>
      {cfp => {
        if (draft === undefined || (abstractId && !abstract)) {
          return (
            <Screen title={SCREEN_TITLE}>
              <LoadingState />
            </Screen>
          );
        }
        const isEditable = isCfpOpen(cfp, currentTimeMs) && !(abstract && isDecided(abstract));
        const props = {cfp, abstract, draft};
        return isEditable ? <AbstractForm {...props} /> : <LockedAbstract {...props} />;
      }}
    </QueryView>
  );
}
