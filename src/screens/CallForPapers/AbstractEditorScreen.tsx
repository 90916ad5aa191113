import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import {isCfpOpen, isDecided} from '../../../domain/callForPapers';
import {isAccessError} from '../../api/apiError';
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

function UnsentDraft({draftId}: {draftId: string}) {
  const dispatch = useAppDispatch();
  const draft = useLocalRecord(ABSTRACT_DRAFT_RECORD, draftId);
  const removal = useAsyncAction(
    async () => (await confirmDiscard()) && dispatch(saveLocalRecord(ABSTRACT_DRAFT_RECORD, null, draftId)),
  );
  return draft ? (
    <Section
      title="Text you didn’t send"
      trailing={<Button isCompact variant="dangerText" label="Discard" onPress={removal.run} />}>
      <Card>
        <AbstractText {...draft} />
      </Card>
    </Section>
  ) : null;
}

function LockedAbstract({cfp, abstract}: Omit<AbstractFormProps, 'draft'>) {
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
      <UnsentDraft draftId={abstract?.id ?? cfp.eventId} />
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
  const cfpQuery = useCfp(params.eventId);
  const abstractQuery = useOwnAbstract(params.abstractId);
  const draftId = params.abstractId ?? params.eventId;
  const draft = useLocalRecord(ABSTRACT_DRAFT_RECORD, draftId);
  if (
    draft &&
    abstractQuery.data === undefined &&
    !abstractQuery.isFetching &&
    isAccessError(abstractQuery.error)
  ) {
    return (
      <Screen title={SCREEN_TITLE}>
        <Banner tone="neutral" message="This abstract was deleted, so it can’t be changed." />
        <UnsentDraft draftId={draftId} />
      </Screen>
    );
  }
  return (
    <QueryView query={cfpQuery} screenTitle={SCREEN_TITLE}>
      {cfp => (
        <QueryView query={abstractQuery} screenTitle={SCREEN_TITLE}>
          {abstract => <AbstractEditor cfp={cfp} abstract={abstract} />}
        </QueryView>
      )}
    </QueryView>
  );
}
