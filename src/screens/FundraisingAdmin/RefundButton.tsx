import type {ContributionPurpose} from '../../../domain/api/fundraising';
import {fundraisingApi} from '../../api/fundraising';
import {ConfirmedActionButton} from '../../components/ConfirmedActionButton';

const REFUND_EFFECTS: Record<ContributionPurpose, string> = {
  donation: 'The gift stops counting toward your goal.',
  auction: 'You can then offer the item to the next bidder.',
  raffle: 'Their tickets are taken out of the draw.',
};

interface RefundButtonProps {
  paymentId: string;
  purpose: ContributionPurpose;
  payerName: string;
  amountText: string;
}

export function RefundButton({paymentId, purpose, payerName, amountText}: RefundButtonProps) {
  const [refundContribution] = fundraisingApi.useRefundContributionMutation();
  return (
    <ConfirmedActionButton
      variant="dangerText"
      label={`Refund ${amountText}`}
      confirmation={{
        title: `Refund ${amountText} to ${payerName}?`,
        message: `${REFUND_EFFECTS[purpose]} A card payment goes back to the card; cash or a check is yours to return.`,
        confirmLabel: 'Refund',
      }}
      successMessage="Refund recorded"
      onConfirm={() => refundContribution({params: {paymentId}}).unwrap()}
    />
  );
}
