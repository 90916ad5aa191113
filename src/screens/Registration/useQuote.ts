import {skipToken} from '@reduxjs/toolkit/query';
import type {Quote, QuoteInput} from '../../../domain/api/orders';
import {getErrorMessage, isApiError} from '../../api/apiError';
import {orderApi} from '../../api/orders';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';

const PROMO_DEBOUNCE_MS = 450;

export interface QuoteState {
  /** The latest price, which lags the selection while `isSettled` is false. */
  quote?: Quote;
  isSettled: boolean;
  promoError?: string;
  error?: unknown;
  refetch(): void;
}

/** Has the server price the selection. Pricing it without the code too keeps a total on screen when the code is refused. */
export function useQuote(selection: Omit<QuoteInput, 'promoCode'>, promoText: string): QuoteState {
  const promoCode = useDebouncedValue(promoText.trim(), PROMO_DEBOUNCE_MS);
  const baseQuery = orderApi.useQuoteOrderQuery({body: selection});
  const promoQuery = orderApi.useQuoteOrderQuery(promoCode ? {body: {...selection, promoCode}} : skipToken);
  const isPromoRefused =
    promoCode !== '' && isApiError(promoQuery.error) && [422, 429].includes(promoQuery.error.status);
  const query = promoCode && !isPromoRefused ? promoQuery : baseQuery;
  const isSettled = promoCode === promoText.trim() && !baseQuery.isFetching && !promoQuery.isFetching;
  return {
    quote: query.data ?? baseQuery.data,
    isSettled,
    promoError: isSettled && isPromoRefused ? getErrorMessage(promoQuery.error) : undefined,
    error: isSettled ? query.error : undefined,
    refetch: query.refetch,
  };
}
