import {subscriptionStatusSchema} from '../../../domain/api/plans';
import {BehaviorOptions, PanelSection} from './controls';

export function BillingSection() {
  return (
    <PanelSection title="Store billing">
      <BehaviorOptions
        label="Purchase"
        options={subscriptionStatusSchema.options}
        path="/dev/billing/behavior"
        fieldName="status"
      />
    </PanelSection>
  );
}
