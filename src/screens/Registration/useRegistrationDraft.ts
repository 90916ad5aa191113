import {useState} from 'react';
import {validateOrderAnswers} from '../../../domain/answers';
import {phoneSchema} from '../../../domain/api/accounts';
import type {Answers} from '../../../domain/api/customFields';
import type {EventDetail} from '../../../domain/api/events';
import type {Order} from '../../../domain/api/orders';
import {getTierAvailability} from '../../../domain/availability';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useCurrentUser} from '../../store/hooks';

interface RegistrationDraft {
  tierId: string;
  qty: number;
  promoText: string;
  phone: string | null;
  answers: Answers;
  /** By ticket index. Entries beyond `qty` are kept, so that lowering the quantity loses no input. */
  holderNames: Record<number, string>;
  ticketAnswers: Record<number, Answers>;
}

export interface RegistrationStepProps {
  event: EventDetail;
  draft: RegistrationDraft;
  onChange(changes: Partial<RegistrationDraft>): void;
}

/** Returns the draft's names and answers as the request takes them, and its errors by request path. */
export function validateDraft(event: EventDetail, draft: RegistrationDraft) {
  const holderNames = Array.from({length: draft.qty}, (_, index) => draft.holderNames[index]?.trim() ?? '');
  const {errors, ...answers} = validateOrderAnswers(event.customFields, {
    ...draft,
    ticketAnswers: holderNames.map((_, index) => draft.ticketAnswers[index] ?? {}),
  });
  holderNames.forEach((name, index) => {
    if (!name) {
      errors[`holderNames.${index}`] = 'Enter the name for this ticket.';
    }
  });
  phoneSchema
    .nullable()
    .safeParse(draft.phone)
    .error?.issues.forEach(({message}) => (errors.phone = message));
  return {details: {holderNames, ...answers}, errors};
}

/** The draft takes the answers of `previousOrder`: a cancelled order is repeated, and any other is added to. */
export function useRegistrationDraft(event: EventDetail, previousOrder: Order | undefined) {
  const user = useCurrentUser();
  const currentTimeMs = useCurrentTime();
  const [changes, setChanges] = useState<Partial<RegistrationDraft>>({});
  const [initialDraft] = useState((): RegistrationDraft => {
    const availableTiers = event.tiers.filter(
      tier => getTierAvailability(event, tier, currentTimeMs) === 'available',
    );
    const isRepeat = previousOrder?.status === 'cancelled';
    const initialNames = isRepeat ? previousOrder.holderNames : previousOrder ? [] : [user.name];
    const tier =
      availableTiers.find(({id}) => (id === previousOrder?.tierId) === isRepeat) ??
      availableTiers[0] ??
      event.tiers[0];
    return {
      tierId: tier?.id ?? '',
      qty: isRepeat ? previousOrder.qty : 1,
      promoText: '',
      phone: user.phone,
      answers: previousOrder?.answers ?? {},
      holderNames: {...initialNames},
      ticketAnswers: {...previousOrder?.ticketAnswers},
    };
  });
  return {
    draft: {...initialDraft, ...changes},
    hasTypedDetails: Boolean(
      changes.answers ?? changes.holderNames ?? changes.ticketAnswers ?? changes.phone,
    ),
    updateDraft: (newChanges: Partial<RegistrationDraft>) =>
      setChanges(previous => ({...previous, ...newChanges})),
  };
}
