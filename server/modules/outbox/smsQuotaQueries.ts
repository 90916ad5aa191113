import {executeStatement, queryOptionalValue, sql, type Database} from '../../db/query';

export async function getUsedSegmentCount(db: Database, orgId: string, usageDate: string): Promise<number> {
  const segmentCount = await queryOptionalValue<number>(
    db,
    sql`SELECT segment_count FROM sms_usage WHERE org_id = ${orgId} AND usage_date = ${usageDate}`,
  );
  return segmentCount ?? 0;
}

/** Returns false, and adds nothing, when the day's total would exceed `quota`. */
export async function incrementSmsUsage(
  db: Database,
  orgId: string,
  usageDate: string,
  segmentCount: number,
  quota: number,
): Promise<boolean> {
  const rowCount = await executeStatement(
    db,
    sql`INSERT INTO sms_usage SELECT ${orgId}, ${usageDate}, ${segmentCount} WHERE ${segmentCount <= quota}
        ON CONFLICT (org_id, usage_date) DO UPDATE SET segment_count = sms_usage.segment_count + excluded.segment_count
        WHERE sms_usage.segment_count <= ${quota - segmentCount}`,
  );
  return rowCount > 0;
}

export async function decrementSmsUsage(
  db: Database,
  orgId: string,
  usageDate: string,
  segmentCount: number,
): Promise<void> {
  await executeStatement(
    db,
    sql`UPDATE sms_usage SET segment_count = segment_count - ${segmentCount}
        WHERE org_id = ${orgId} AND usage_date = ${usageDate}`,
  );
}
