import type {Quote} from '../../../domain/api/orders';
import {PriceLines} from '../../components/PriceLines';
import type {RegistrationStepProps} from './useRegistrationDraft';

export function QuoteLines({event, draft, quote}: Omit<RegistrationStepProps, 'onChange'> & {quote: Quote}) {
  const tier = event.tiers.find(({id}) => id === draft.tierId);
  return (
    tier && (
      <PriceLines
        items={{
          ...quote,
          qty: draft.qty,
          tierName: tier.name,
          unitPriceCents: tier.priceCents,
          promoCode: quote.promo?.code ?? null,
        }}
      />
    )
  );
}
