import {paymentMethodSchema, paymentPurposeSchema} from '../../../domain/api/payments';
import {type EventReport, type RevenueTotals} from '../../../domain/api/reports';
import {sumBy} from '../../../domain/collections';
import {DAY_MINUTES, groupArrivals, groupSamples} from '../../../domain/reports/timeSeries';
import {completeAnswerTotals} from '../../../domain/surveys';
import type {AppContext} from '../../context';
import {getEventSummary} from '../events/queries';
import {getSurveyResults} from '../surveys/results';
import {listRevenueGroups, type RevenueGroup} from './ledgerQueries';
import {
  listArrivalSamples,
  listChoiceFieldTotals,
  listOrderStatusTotals,
  listPromoCodeTotals,
  listRegistrationSamples,
  listTierTotals,
  listTopSessions,
} from './queries';

function sumRevenue(groups: readonly RevenueGroup[]): RevenueTotals {
  const sumField = (field: keyof RevenueTotals) => sumBy(groups, group => group[field]);
  return {
    paymentCount: sumField('paymentCount'),
    grossCents: sumField('grossCents'),
    refundedCents: sumField('refundedCents'),
    netCents: sumField('netCents'),
    pendingRefundCents: sumField('pendingRefundCents'),
    failedRefundCents: sumField('failedRefundCents'),
  };
}

function summarizeRevenue(groups: readonly RevenueGroup[]): EventReport['revenue'] {
  const hasPayments = ({paymentCount}: RevenueTotals) => paymentCount > 0;
  return {
    ...sumRevenue(groups),
    bySource: paymentPurposeSchema.options
      .map(source => ({
        source,
        ...sumRevenue(groups.filter(group => group.source === source)),
      }))
      .filter(hasPayments),
    byMethod: paymentMethodSchema.options
      .map(method => ({method, ...sumRevenue(groups.filter(group => group.method === method))}))
      .filter(hasPayments),
  };
}

async function getAttendance({db}: AppContext, {id: eventId, timezone}: EventReport['event']) {
  const tiers = await listTierTotals(db, eventId);
  const ticketCount = sumBy(tiers, tier => tier.ticketCount);
  const checkedInCount = sumBy(tiers, tier => tier.checkedInCount);
  return {
    ticketCount,
    checkedInCount,
    tiers,
    checkInRate: ticketCount > 0 ? checkedInCount / ticketCount : null,
    dailyRegistrations: groupSamples(await listRegistrationSamples(db, eventId), DAY_MINUTES, timezone),
    arrivals: groupArrivals(await listArrivalSamples(db, eventId), timezone),
  };
}

async function getSales({db}: AppContext, eventId: string) {
  return {
    revenue: summarizeRevenue(await listRevenueGroups(db, eventId)),
    orderStatuses: await listOrderStatusTotals(db, eventId),
    promoCodes: await listPromoCodeTotals(db, eventId),
  };
}

async function getAttendeeChoices({db}: AppContext, eventId: string) {
  const fields = await listChoiceFieldTotals(db, eventId);
  return {
    choiceFields: fields.map(({type, options, totals, ...field}) => ({
      ...field,
      totals: completeAnswerTotals(type === 'checkbox' ? ['Yes', 'No'] : options, totals),
    })),
    topSessions: await listTopSessions(db, eventId),
  };
}

/** Runs four groups of queries in parallel, which leaves most of the pool to orders and check-ins. */
export async function getEventReport(context: AppContext, eventId: string): Promise<EventReport> {
  const event = await getEventSummary(context.db, eventId);
  const [attendance, sales, attendeeChoices, survey] = await Promise.all([
    getAttendance(context, event),
    getSales(context, eventId),
    getAttendeeChoices(context, eventId),
    getSurveyResults(context.db, eventId),
  ]);
  return {
    event,
    generatedAt: context.clock.getCurrentTime().toISOString(),
    ...attendance,
    ...sales,
    ...attendeeChoices,
    survey,
  };
}
