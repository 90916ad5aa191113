import moment from 'moment-timezone';
import type {Plan} from '../../../domain/api/plans';
import {formatShortMoney} from '../../../domain/money';
import {countTrialDaysLeft, PLAN_CONFIGURATION} from '../../../domain/plans';
import {formatCount} from '../../../domain/text';

const {freeEventLimit, trialDays, currency} = PLAN_CONFIGURATION;

interface PlanDescription {
  name: string;
  status: string;
  detail: string;
  /** The used part of the event limit, or the remaining part of the trial. */
  fraction?: number;
}

export function formatPlanPrice(priceCents: number): string {
  return formatShortMoney(priceCents, currency);
}

/** An organization has no time zone, so its dates are in the phone's. */
function formatLocalDate(instant: string): string {
  return moment(instant).format('ll');
}

export function describePlan(
  {plan, trialEndsAt, subscription, upcomingEventCount}: Plan,
  currentTimeMs: number,
): PlanDescription {
  if (subscription?.status === 'active') {
    return {
      name: 'Paid plan',
      status: `Paid through ${formatLocalDate(subscription.expiresAt)}`,
      detail:
        subscription.source === 'store'
          ? 'It renews until you cancel it in your app store’s subscription settings.'
          : 'To renew or change it, contact the team that runs Turnout for you.',
    };
  }
  const subscriptionStart =
    subscription?.status === 'trial'
      ? `Your subscription starts on ${formatLocalDate(subscription.expiresAt)}.`
      : null;
  if (plan === 'paid' && trialEndsAt) {
    const dayCount = countTrialDaysLeft(trialEndsAt, currentTimeMs);
    return {
      name: 'Paid plan trial',
      status: `${formatCount(dayCount, 'day')} left`,
      fraction: dayCount / trialDays,
      detail:
        subscriptionStart ??
        `On ${formatLocalDate(trialEndsAt)} you go back to Free unless you subscribe. Nothing is charged or deleted.`,
    };
  }
  return {
    name: 'Free plan',
    status:
      upcomingEventCount > freeEventLimit
        ? `${upcomingEventCount} upcoming events`
        : `${upcomingEventCount} of ${freeEventLimit} upcoming events`,
    fraction: upcomingEventCount / freeEventLimit,
    detail:
      subscriptionStart ??
      (upcomingEventCount < freeEventLimit
        ? 'Every feature, with no time limit. Drafts and past events don’t count.'
        : `Your events keep running. To publish another, move to Paid or wait until you have fewer than ${freeEventLimit}.`),
  };
}
