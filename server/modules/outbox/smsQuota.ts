import {formatCount} from '../../../domain/text';
import type {ServerConfig} from '../../config';
import type {AppContext} from '../../context';
import {ConflictError} from '../../http/errors';
import {defineJob, enqueueRowJobs} from '../../jobs/job';
import {decrementSmsUsage, getUsedSegmentCount, incrementSmsUsage} from './smsQuotaQueries';

/** The job's `id` is an organization's. */
export const sendSmsQuotaNoticeJob = defineJob('send_sms_quota_notice');

/** A quota period is a UTC day. */
export function formatUsageDate(instant: Date): string {
  return instant.toISOString().slice(0, 10);
}

export function describeSmsQuota({smsDailyQuota, operatorEmail}: ServerConfig): string {
  const contactText = operatorEmail ? ` For more, write to ${operatorEmail}.` : '';
  return `The limit is ${formatCount(smsDailyQuota, 'segment')} a day, and it resets at midnight UTC.${contactText}`;
}

/** Throws 409 unless `segmentCount` fits in what is left for the day of `sendTime`. Reserves nothing. */
export async function assertSmsQuota(
  {db, config}: AppContext,
  orgId: string,
  segmentCount: number,
  sendTime: Date,
): Promise<void> {
  const usedCount = await getUsedSegmentCount(db, orgId, formatUsageDate(sendTime));
  const remainingCount = Math.max(0, config.smsDailyQuota - usedCount);
  if (segmentCount > remainingCount) {
    throw new ConflictError(
      'sms_quota_exceeded',
      `This needs ${formatCount(segmentCount, 'SMS segment')}, and your organization has ${formatCount(remainingCount, 'segment')} left. Send it by email, or to fewer people. ${describeSmsQuota(config)}`,
    );
  }
}

/** Returns null, and notifies the organizers, when `segmentCount` exceeds what is left of today's quota. */
export async function reserveSmsQuota(
  {db, config, clock}: AppContext,
  orgId: string,
  segmentCount: number,
): Promise<{releaseQuota(): Promise<void>} | null> {
  const usageDate = formatUsageDate(clock.getCurrentTime());
  if (await incrementSmsUsage(db, orgId, usageDate, segmentCount, config.smsDailyQuota)) {
    return {releaseQuota: () => decrementSmsUsage(db, orgId, usageDate, segmentCount)};
  }
  await enqueueRowJobs(db, sendSmsQuotaNoticeJob, [orgId]);
  return null;
}
