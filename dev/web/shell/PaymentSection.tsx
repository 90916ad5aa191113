import {BehaviorOptions, PanelSection, SettingOptions} from './controls';
import {devClient} from './devClient';

export function PaymentSection() {
  return (
    <PanelSection title="Payments">
      <SettingOptions name="payment" label="Card" />
      <BehaviorOptions
        label="Refund"
        options={['succeeded', 'failed', 'pending']}
        path="/dev/payments/behavior"
        fieldName="refundStatus"
      />
      <button onClick={() => devClient.post('/dev/payments/pending', {outcome: 'succeed'})}>
        Approve all pending
      </button>
      <button onClick={() => devClient.post('/dev/payments/pending', {outcome: 'decline'})}>
        Decline all pending
      </button>
    </PanelSection>
  );
}
