import {useEffect, useState} from 'react';
import {subscriptionStatusSchema} from '../../../domain/api/plans';
import {devClient} from './appFrame';
import {OptionGroup, PanelSection} from './controls';

async function exchangePurchaseStatus(status?: string): Promise<string> {
  return (await devClient.post<{status: string}>('/dev/billing/behavior', {status})).status;
}

export function BillingSection() {
  const [status, setStatus] = useState('');
  useEffect(() => {
    exchangePurchaseStatus().then(setStatus);
  }, []);
  return (
    <PanelSection title="Store billing">
      <OptionGroup<string>
        label="Purchase"
        options={subscriptionStatusSchema.options}
        value={status}
        onChange={newStatus => exchangePurchaseStatus(newStatus).then(setStatus)}
      />
    </PanelSection>
  );
}
