import Check from 'lucide-react-native/icons/check';
import Tag from 'lucide-react-native/icons/tag';
import {formatDiscount} from '../../../domain/priceLines';
import {Chip} from '../../components/Chip';
import {TextField} from '../../components/form/TextField';
import {Column} from '../../components/Layout';
import {QuoteLines} from './QuoteLines';
import {TierCard} from './TierCard';
import type {QuoteState} from './useQuote';
import type {RegistrationStepProps} from './useRegistrationDraft';

export function TierStep({
  event,
  draft,
  onChange,
  quoteState,
}: RegistrationStepProps & {quoteState: QuoteState}) {
  const {quote, promoError, error} = quoteState;
  return (
    <>
      <Column>
        {event.tiers.map(tier => (
          <TierCard
            key={tier.id}
            event={event}
            tier={tier}
            isSelected={tier.id === draft.tierId}
            qty={draft.qty}
            onSelect={qty => onChange({tierId: tier.id, qty})}
          />
        ))}
      </Column>
      {event.tiers.some(tier => tier.priceCents > 0) && (
        <TextField
          label="Promo code"
          icon={Tag}
          placeholder="If you have one"
          autoCapitalize="characters"
          autoCorrect={false}
          maxLength={40}
          value={draft.promoText}
          error={promoError}
          onChange={promoText => onChange({promoText})}
          trailing={
            quote?.promo && (
              <Chip tone="success" icon={Check} label={formatDiscount(quote.promo, quote.currency)} />
            )
          }
        />
      )}
      {quote && !error && <QuoteLines event={event} draft={draft} quote={quote} />}
    </>
  );
}
