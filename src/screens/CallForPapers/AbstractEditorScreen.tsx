import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import {isCfpOpen, isDecided} from '../../../domain/callForPapers';
import {useCfp, useOwnAbstract} from '../../api/callForPapers';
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

function AbstractEditor({cfp, abstract}: Omit<AbstractFormProps, 'draft'>) {
  const draft = useLocalRecord(ABSTRACT_DRAFT_RECORD, abstract?.id ?? cfp.eventId);
  const isEditable = isCfpOpen(cfp, useCurrentTime()) && !(abstract && isDecided(abstract));
  if (draft === undefined) {
    return (
      <Screen title={SCREEN_TITLE}>
        <LoadingState />
      </Screen>
    );
  }
  const props = {cfp, abstract, draft};
  return isEditable ? <AbstractForm {...props} /> : <LockedAbstract {...props} />;
}

export function AbstractEditorScreen({route: {params}}: ScreenProps<'AbstractEditor'>) {
  const abstractQuery = useOwnAbstract(params.abstractId);
  return (
    <QueryView query={useCfp(params.eventId)} screenTitle={SCREEN_TITLE}>
      {cfp => (
        <QueryView query={abstractQuery} screenTitle={SCREEN_TITLE}>
          {abstract => <AbstractEditor cfp={cfp} abstract={abstract} />}
        </QueryView>
      )}
    </QueryView>
  );
}
