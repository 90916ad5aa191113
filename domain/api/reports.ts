import {z} from 'zod';
import {ORDER_STATUSES} from '../orderTransitions';
import {requireOrganizer} from './access';
import {eventSummarySchema} from './events';
import {paymentMethodSchema, paymentPurposeSchema, type PaymentPurpose} from './payments';
import {idSchema, timestampSchema} from './primitives';
import {defineRoute} from './route';
import {answerTotalSchema, surveyResultsSchema} from './surveys';

export const REVENUE_SOURCE_LABELS: Record<PaymentPurpose, string> = {
  order: 'Tickets',
  donation: 'Donations',
  auction: 'Auction',
  sponsorship: 'Sponsors',
  raffle: 'Raffle',
};

const revenueTotalsSchema = z.object({
  paymentCount: z.int(),
  grossCents: z.int(),
  /** Refunds that are complete or under way, and lost disputes. */
  refundedCents: z.int(),
  /** Gross less refunded, before the processor's fees. */
  netCents: z.int(),
  /** The part of `refundedCents` that the processor has not yet confirmed. */
  pendingRefundCents: z.int(),
  /** Still owed to payers; not in `refundedCents`, because no money has moved. */
  failedRefundCents: z.int(),
});
export type RevenueTotals = z.infer<typeof revenueTotalsSchema>;

const timeBucketSchema = z.object({startsAt: timestampSchema, count: z.int()});
export type TimeBucket = z.infer<typeof timeBucketSchema>;

const eventReportSchema = z.object({
  event: eventSummarySchema,
  generatedAt: timestampSchema,
  /** Tickets that are not void. */
  ticketCount: z.int(),
  checkedInCount: z.int(),
  /** From 0 to 1; null when there are no tickets. */
  checkInRate: z.number().nullable(),
  revenue: revenueTotalsSchema.extend({
    bySource: z.array(revenueTotalsSchema.extend({source: paymentPurposeSchema})),
    byMethod: z.array(revenueTotalsSchema.extend({method: paymentMethodSchema})),
  }),
  /** Tickets by day of issue in the event's time zone; days without any are omitted. */
  dailyRegistrations: z.array(timeBucketSchema),
  /** With `hasGaps`, intervals without arrivals are omitted. */
  arrivals: z.object({intervalMinutes: z.int(), hasGaps: z.boolean(), buckets: z.array(timeBucketSchema)}),
  tiers: z.array(z.object({name: z.string(), ticketCount: z.int(), checkedInCount: z.int()})),
  orderStatuses: z.array(z.object({status: z.enum(ORDER_STATUSES), orderCount: z.int()})),
  promoCodes: z.array(z.object({code: z.string(), orderCount: z.int(), discountCents: z.int()})),
  choiceFields: z.array(
    z.object({
      id: idSchema,
      label: z.string(),
      scope: z.enum(['order', 'ticket']),
      totals: z.array(answerTotalSchema),
    }),
  ),
  topSessions: z.array(z.object({title: z.string(), scheduleItemCount: z.int()})),
  survey: surveyResultsSchema,
});
export type EventReport = z.infer<typeof eventReportSchema>;

const reportRouteSettings = {method: 'get', access: requireOrganizer('event')} as const;
const EXPORT_RATE_LIMIT = {requestCount: 30, windowSeconds: 60};

export const reportRoutes = {
  getReport: defineRoute({
    ...reportRouteSettings,
    path: '/events/:id/report',
    summary: 'Get an event’s registrations, attendance, revenue and survey results',
    response: eventReportSchema,
  }),
  getReportPdf: defineRoute({
    ...reportRouteSettings,
    path: '/events/:id/report.pdf',
    summary: 'Download the board report, which holds no personal data',
    responseType: 'application/pdf',
    rateLimit: EXPORT_RATE_LIMIT,
  }),
  exportTransactions: defineRoute({
    ...reportRouteSettings,
    path: '/events/:id/transactions.csv',
    summary: 'Download every payment and refund with its processor reference',
    responseType: 'text/csv',
    rateLimit: EXPORT_RATE_LIMIT,
  }),
};
