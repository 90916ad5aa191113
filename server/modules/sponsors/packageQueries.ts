import type {SponsorPackage, SponsorPackageInput} from '../../../domain/api/sponsors';
import {
  buildAssignments,
  buildInsertValues,
  executeStatement,
  queryOptionalRow,
  queryRows,
  sql,
  type Database,
  type Sql,
} from '../../db/query';

function selectPackages(condition: Sql): Sql {
  return sql`
    SELECT id, event_id, name, price_cents, goods_value_cents, benefits, quantity, lead_scanning,
      (SELECT count(*) FROM sponsors WHERE package_id = sponsor_packages.id AND status = 'paid') AS sold_count
    FROM sponsor_packages WHERE NOT is_archived AND ${condition} ORDER BY price_cents DESC, name`;
}

export function listPackages(db: Database, eventId: string): Promise<SponsorPackage[]> {
  return queryRows(db, selectPackages(sql`event_id = ${eventId}`));
}

export function findPackage(db: Database, packageId: string): Promise<SponsorPackage | undefined> {
  return queryOptionalRow(db, selectPackages(sql`id = ${packageId}`));
}

export async function insertPackage(
  db: Database,
  sponsorPackage: SponsorPackageInput & {id: string; eventId: string},
): Promise<void> {
  await executeStatement(db, sql`INSERT INTO sponsor_packages ${buildInsertValues(sponsorPackage)}`);
}

export async function updatePackageRow(
  db: Database,
  packageId: string,
  changes: Partial<SponsorPackageInput> & {isArchived?: true},
): Promise<void> {
  await executeStatement(
    db,
    sql`UPDATE sponsor_packages SET ${buildAssignments(changes)} WHERE id = ${packageId}`,
  );
}
