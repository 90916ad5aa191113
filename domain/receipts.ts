import {PAYMENT_METHOD_LABELS, type RefundStatus} from './api/payments';
import type {Receipt} from './api/receipts';
import {sumBy} from './collections';
import {formatMoney} from './money';
import {formatDate} from './time';

export const REFUND_STATUS_LABELS: Record<RefundStatus, string> = {
  pending: 'Refund on its way',
  succeeded: 'Refunded',
  failed: 'Refund still owed',
};

export interface ReceiptLine {
  label: string;
  value: string;
  isEmphasized?: boolean;
}

type ReceiptAmounts = Pick<
  Receipt,
  'purpose' | 'amountCents' | 'goodsValueCents' | 'refunds' | 'organizationTaxId'
>;

/** Formats 42 as "R-00042". */
export function formatReceiptNumber(number: number): string {
  return `R-${String(number).padStart(5, '0')}`;
}

export function formatReceiptTitle({number}: Pick<Receipt, 'number'>): string {
  return number === null ? 'Summary' : `Receipt ${formatReceiptNumber(number)}`;
}

/** The amount less every refund, whether that is settled or still owed. */
export function calculateNetCents({amountCents, refunds}: Pick<Receipt, 'amountCents' | 'refunds'>): number {
  return Math.max(0, amountCents - sumBy(refunds, refund => refund.amountCents));
}

/** The net amount above the value received. Null when the organization has no tax ID or stated no value. */
export function calculateDeductibleCents(receipt: ReceiptAmounts): number | null {
  if (!receipt.organizationTaxId) {
    return null;
  }
  if (receipt.purpose === 'raffle') {
    return 0;
  }
  return receipt.goodsValueCents === null
    ? null
    : Math.max(0, calculateNetCents(receipt) - receipt.goodsValueCents);
}

export function getTaxStatement(receipt: Receipt): string | null {
  if (!receipt.organizationTaxId || receipt.status !== 'succeeded') {
    return null;
  }
  if (calculateNetCents(receipt) === 0) {
    return 'This payment was refunded in full, so no part of it is tax-deductible.';
  }
  if (receipt.purpose === 'raffle') {
    return 'The price of a raffle ticket is not a charitable contribution, and no part of it is tax-deductible.';
  }
  if (receipt.goodsValueCents === null) {
    return 'This payment was for goods or services whose value the organization has not estimated, so no part of it is shown as a contribution.';
  }
  return receipt.goodsValueCents === 0
    ? `No goods or services${receipt.purpose === 'donation' ? '' : ' of monetary value'} were provided in exchange for this contribution.`
    : 'The amount that may be tax-deductible is limited to what you paid above the value of the goods or services you received. That value is the organization’s good-faith estimate.';
}

export function listReceiptAmountLines(receipt: Receipt): ReceiptLine[] {
  const {currency, goodsValueCents} = receipt;
  const amountText = formatMoney(receipt.amountCents, currency);
  if (receipt.status !== 'succeeded') {
    return [{label: 'Amount', value: amountText, isEmphasized: true}];
  }
  const deductibleCents = calculateDeductibleCents(receipt);
  const lines: ReceiptLine[] = [
    {
      label: `Paid by ${PAYMENT_METHOD_LABELS[receipt.method].toLowerCase()}`,
      value: amountText,
      isEmphasized: true,
    },
    ...receipt.refunds.map(refund => ({
      label: REFUND_STATUS_LABELS[refund.status],
      value: `−${formatMoney(refund.amountCents, currency)}`,
    })),
  ];
  if (deductibleCents !== null && calculateNetCents(receipt) > 0) {
    if (goodsValueCents) {
      lines.push({label: 'Value of goods or services', value: formatMoney(goodsValueCents, currency)});
    }
    lines.push({
      label: 'May be tax-deductible',
      value: deductibleCents > 0 ? formatMoney(deductibleCents, currency) : 'None',
      isEmphasized: true,
    });
  }
  return lines;
}

export function listReceiptDetailLines({event, ...receipt}: Receipt): ReceiptLine[] {
  return [
    {label: 'Date', value: formatDate(receipt.date, event.timezone)},
    {label: 'From', value: receipt.payerName || (receipt.payerEmail ?? '')},
    {label: 'To', value: receipt.organizationName},
    {label: 'Tax ID', value: receipt.organizationTaxId ?? ''},
    {label: 'Event', value: event.title},
  ].filter(line => line.value);
}
