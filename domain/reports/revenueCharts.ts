import {PAYMENT_METHOD_LABELS, type PaymentPurpose} from '../api/payments';
import {REVENUE_SOURCE_LABELS, type EventReport, type RevenueTotals} from '../api/reports';
import {categoryColors, colors} from '../brand/colors';
import {sumBy} from '../collections';
import {formatMoney, formatShortMoney} from '../money';
import {formatCount} from '../text';
import type {BarChart, BarRow} from './charts';

const SOURCE_COLORS: Record<PaymentPurpose, string> = {
  order: colors.primary,
  donation: colors.success,
  auction: categoryColors[3],
  sponsorship: colors.info,
  raffle: colors.warning,
};

function buildNetRow({event}: EventReport, label: string, {netCents}: RevenueTotals): BarRow {
  return {label, value: netCents, valueText: formatShortMoney(netCents, event.currency)};
}

export function buildRevenueSourceChart(report: EventReport): BarChart {
  const {netCents, bySource} = report.revenue;
  return {
    kind: 'bars',
    title: 'Revenue',
    headline: formatShortMoney(netCents, report.event.currency),
    caption:
      bySource.length > 0 ? 'After refunds, before processor fees.' : 'No payments have been received.',
    rows: bySource.map(totals => ({
      ...buildNetRow(report, REVENUE_SOURCE_LABELS[totals.source], totals),
      color: SOURCE_COLORS[totals.source],
    })),
  };
}

/** The totals with their labels, by source and by payment method. */
export function listRevenueBreakdowns({
  revenue,
}: EventReport): {title: string; rows: (RevenueTotals & {label: string})[]}[] {
  return [
    {
      title: 'By source',
      rows: revenue.bySource.map(totals => ({...totals, label: REVENUE_SOURCE_LABELS[totals.source]})),
    },
    {
      title: 'By payment method',
      rows: revenue.byMethod.map(totals => ({...totals, label: PAYMENT_METHOD_LABELS[totals.method]})),
    },
  ];
}

export function buildPromoCodeChart({promoCodes, event: {currency}}: EventReport): BarChart {
  return {
    kind: 'bars',
    title: 'Promo codes',
    headline: `${formatShortMoney(
      sumBy(promoCodes, promoCode => promoCode.discountCents),
      currency,
    )} off`,
    rows: promoCodes.map(({code, orderCount, discountCents}) => ({
      label: code,
      value: orderCount,
      valueText: `${formatCount(orderCount, 'use')} · ${formatShortMoney(discountCents, currency)} off`,
    })),
  };
}

/** Sentences about refunds that a bank statement does not show yet. */
export function listRefundNotices({
  revenue: {pendingRefundCents, failedRefundCents},
  event: {currency},
}: EventReport): string[] {
  return [
    pendingRefundCents > 0 &&
      `Refunds include ${formatMoney(pendingRefundCents, currency)} that the processor has yet to confirm.`,
    failedRefundCents > 0 &&
      `${formatMoney(failedRefundCents, currency)} in refunds failed and is still owed. It is not deducted here.`,
  ].filter(notice => notice !== false);
}
