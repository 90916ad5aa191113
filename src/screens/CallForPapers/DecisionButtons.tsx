import Send from 'lucide-react-native/icons/send';
import type {Decision, RankedAbstract} from '../../../domain/api/decisions';
import {formatCount} from '../../../domain/text';
import {cfpApi} from '../../api/callForPapers';
import {Button} from '../../components/Button';
import {requestConfirmation} from '../../components/confirmation';
import {Row} from '../../components/Layout';
import {SubmitButton} from '../../components/SubmitButton';
import {showToast} from '../../components/toast';
import {useAsyncAction} from '../../hooks/useAsyncAction';

interface DecisionButtonsProps {
  eventId: string;
  abstractIds: string[];
  onSaved(): void;
}

export function BulkDecisionButtons({eventId, abstractIds, onSaved}: DecisionButtonsProps) {
  const [saveDecisions] = cfpApi.useSaveDecisionsMutation();
  const action = useAsyncAction(async (decision: Decision) => {
    await saveDecisions({params: {id: eventId}, body: {abstractIds, decision}}).unwrap();
    onSaved();
    showToast(`${formatCount(abstractIds.length, 'abstract')} ${decision}`);
  });
  const disabled = abstractIds.length === 0 || action.isRunning;
  return (
    <Row>
      <Button
        grow
        variant="secondary"
        label={`Reject ${abstractIds.length}`}
        disabled={disabled}
        onPress={() => action.run('rejected')}
      />
      <Button
        grow
        label={`Accept ${abstractIds.length}`}
        disabled={disabled}
        onPress={() => action.run('accepted')}
      />
    </Row>
  );
}

export function SendDecisionsButton({
  eventId,
  unsentAbstracts,
}: {
  eventId: string;
  unsentAbstracts: RankedAbstract[];
}) {
  const [sendDecisions] = cfpApi.useSendDecisionsMutation();
  const label = `Send ${formatCount(unsentAbstracts.length, 'decision')}`;
  const action = useAsyncAction(async () => {
    const acceptedCount = unsentAbstracts.filter(({decision}) => decision === 'accepted').length;
    const message = `${acceptedCount} accepted and ${unsentAbstracts.length - acceptedCount} rejected. Each author gets an email and a notification.`;
    if (await requestConfirmation({title: `${label}?`, message, confirmLabel: 'Send'})) {
      const {sentCount} = await sendDecisions({params: {id: eventId}}).unwrap();
      showToast(`${formatCount(sentCount, 'decision')} sent`);
    }
  }, 'inline');
  return <SubmitButton action={action} icon={Send} label={label} />;
}
