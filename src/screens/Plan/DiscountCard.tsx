import {zodResolver} from '@hookform/resolvers/zod';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {discountRequestSchema, type Plan} from '../../../domain/api/plans';
import {PLAN_CONFIGURATION} from '../../../domain/plans';
import {planApi} from '../../api/plans';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {FormField} from '../../components/form/FormField';
import {FormSheet} from '../../components/form/FormSheet';
import {TextField} from '../../components/form/TextField';
import {ListRow, type ListRowProps} from '../../components/ListRow';
import {SubmitButton} from '../../components/SubmitButton';
import {useFormSubmit} from '../../hooks/useFormSubmit';

const DISCOUNT_TEXT = `${PLAN_CONFIGURATION.discountPercent}%`;

const STATUS_ROWS: Record<Plan['discountStatus'], ListRowProps> = {
  ineligible: {
    tone: 'neutral',
    title: `${DISCOUNT_TEXT} off for nonprofits and schools`,
    subtitle: 'If that’s you, change your organization’s type to request it.',
  },
  available: {title: `Request ${DISCOUNT_TEXT} off`, subtitle: 'For verified nonprofits and schools'},
  pending: {tone: 'info', title: 'Discount requested', subtitle: 'We’ll email you when it’s been reviewed.'},
  rejected: {tone: 'warning', title: 'Not verified. Request again'},
  verified: {
    tone: 'success',
    title: `Your ${DISCOUNT_TEXT} discount is on`,
    subtitle: 'The prices here include it.',
  },
};

function DiscountRequestSheet({orgId, onClose}: {orgId: string; onClose(): void}) {
  const [requestDiscount] = planApi.useRequestDiscountMutation();
  const form = useForm({resolver: zodResolver(discountRequestSchema), defaultValues: {evidence: ''}});
  const {isDirty} = form.formState;
  const submission = useFormSubmit(form, async body => {
    await requestDiscount({params: {id: orgId}, body}).unwrap();
    onClose();
  });
  return (
    <FormSheet
      title={`Request ${DISCOUNT_TEXT} off`}
      isDirty={isDirty}
      onClose={onClose}
      footer={<SubmitButton action={submission} label="Send request" />}>
      <AppText color="textMuted">
        Tell us how we can confirm that you’re a nonprofit or a school. Wait for the answer before you
        subscribe, so that you start at the lower price.
      </AppText>
      <FormField form={form} name="evidence">
        {field => (
          <TextField
            {...field}
            multiline
            label="Registration number or link"
            hint="An EIN, a charity number, or your page in a public register."
          />
        )}
      </FormField>
    </FormSheet>
  );
}

export function DiscountCard({
  orgId,
  plan: {discountStatus, discountRejectionReason},
}: {
  orgId: string;
  plan: Plan;
}) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const canRequest = discountStatus === 'available' || discountStatus === 'rejected';
  return (
    <Card>
      <ListRow
        icon={BadgePercent}
        subtitle={discountRejectionReason}
        {...STATUS_ROWS[discountStatus]}
        onPress={canRequest ? () => setIsSheetOpen(true) : undefined}
      />
      {isSheetOpen && <DiscountRequestSheet orgId={orgId} onClose={() => setIsSheetOpen(false)} />}
    </Card>
  );
}
