import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {donationFieldsSchema} from '../../../domain/api/donations';
import type {Fundraising} from '../../../domain/api/fundraising';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';

/** Called above the tabs, so that switching tabs keeps what was typed. */
export function useDonationForm({suggestedAmountsCents}: Fundraising) {
  const form = useForm({
    resolver: zodResolver(donationFieldsSchema),
    defaultValues: {
      amountCents: suggestedAmountsCents[1] ?? suggestedAmountsCents[0],
      note: '',
      isAnonymous: false,
    },
  });
  useDiscardGuard(Boolean(form.formState.dirtyFields.note));
  return form;
}
