import {useEffect, useState} from 'react';
import {devClient} from './appFrame';
import {OptionGroup, PanelSection, SettingOptions} from './controls';

async function exchangeRefundStatus(refundStatus?: string): Promise<string> {
  return (await devClient.post<{refundStatus: string}>('/dev/payments/behavior', {refundStatus}))
    .refundStatus;
}

export function PaymentSection() {
  const [refundStatus, setRefundStatus] = useState('');
  useEffect(() => {
    exchangeRefundStatus().then(setRefundStatus);
  }, []);
  return (
    <PanelSection title="Payments">
      <SettingOptions name="payment" label="Card" />
      <OptionGroup
        label="Refund"
        options={['succeeded', 'failed', 'pending']}
        value={refundStatus}
        onChange={status => exchangeRefundStatus(status).then(setRefundStatus)}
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
