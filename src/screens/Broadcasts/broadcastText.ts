import Bell from 'lucide-react-native/icons/bell';
import Mail from 'lucide-react-native/icons/mail';
import MessageSquare from 'lucide-react-native/icons/message-square';
import type {AudienceCount, AudienceFilter, Broadcast} from '../../../domain/api/broadcasts';
import type {EventDetail, EventSummary} from '../../../domain/api/events';
import {countBroadcastSegments} from '../../../domain/broadcasts';
import {formatCount, formatNumber, joinDetails} from '../../../domain/text';

export const PUSH_DELAY_NOTICE =
  'A notification can arrive late when the app is closed. For anything urgent, send an SMS or email too.';

export const CHANNELS = {
  email: {
    label: 'Email',
    icon: Mail,
    skipReason: 'People with no email address, or who unsubscribed, are skipped.',
  },
  sms: {
    label: 'SMS',
    icon: MessageSquare,
    skipReason:
      'People with no valid number, or who turned texts off, are skipped. A shared number gets one text.',
  },
  push: {
    label: 'Push',
    icon: Bell,
    skipReason: 'People with notifications off find it in the app. Guests with no account are skipped.',
  },
};

export const AUDIENCE_LABELS = {
  all: 'Everyone with a ticket',
  tier: 'One ticket type',
  checked_in: 'Checked in',
  not_checked_in: 'Not checked in',
};

export function describeAudience(event: EventDetail, {audience, tierId}: AudienceFilter): string {
  const tier = audience === 'tier' && event.tiers.find(({id}) => id === tierId);
  return tier ? `${tier.name} tickets` : AUDIENCE_LABELS[audience];
}

export function describeReach(count: AudienceCount | undefined): string | undefined {
  if (!count?.recipientCount) {
    return count && 'Reaches nobody yet';
  }
  const prefix =
    count.reachableCount < count.recipientCount ? `${formatNumber(count.reachableCount)} of ` : '';
  return `Reaches ${prefix}${formatCount(count.recipientCount, 'person', 'people')}`;
}

export function describeSmsLength(event: EventSummary, body: string): string {
  return formatCount(countBroadcastSegments(event, body.trim()), 'segment');
}

export function describeOutcomes({sentCount, skippedCount, failedCount}: Broadcast): string {
  return joinDetails(
    ...Object.entries({sent: sentCount, skipped: skippedCount, failed: failedCount}).map(([outcome, count]) =>
      formatCount(count, outcome, outcome),
    ),
  );
}
