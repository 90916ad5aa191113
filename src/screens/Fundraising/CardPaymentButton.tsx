import CreditCard from 'lucide-react-native/icons/credit-card';
import type {Fundraising} from '../../../domain/api/fundraising';
import {Banner} from '../../components/Banner';
import type {IconComponent} from '../../components/Icon';
import {SubmitButton} from '../../components/SubmitButton';
import type {AsyncAction} from '../../hooks/useAsyncAction';

interface CardPaymentButtonProps {
  fundraising: Fundraising;
  action: AsyncAction;
  label: string;
  icon?: IconComponent;
  /** True for a purchase that an organizer cannot record as cash or a check. */
  isCardOnly?: boolean;
}

export function CardPaymentButton({
  fundraising: {acceptsCards, event},
  isCardOnly,
  ...buttonProps
}: CardPaymentButtonProps) {
  return acceptsCards ? (
    <SubmitButton icon={CreditCard} {...buttonProps} disabled={event.status !== 'published'} />
  ) : (
    <Banner
      message={`${event.organizationName} isn’t taking card payments yet. ${isCardOnly ? 'Check back soon.' : 'Ask them about cash or a check.'}`}
    />
  );
}
