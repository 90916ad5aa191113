import type {Cfp, CfpInput} from '../../../domain/api/callForPapers';
import {
  buildAssignments,
  buildInsertValues,
  executeStatement,
  queryOptionalRow,
  sql,
  type Database,
} from '../../db/query';
import {EVENT_SUMMARY_JSON} from '../events/queries';

export function findCfp(db: Database, eventId: string): Promise<Cfp | undefined> {
  return queryOptionalRow(
    db,
    sql`SELECT cfps.id, event_id, cfps.description, deadline, criteria, ${EVENT_SUMMARY_JSON} AS event
        FROM cfps JOIN events ON events.id = event_id JOIN organizations ON organizations.id = events.org_id
        WHERE event_id = ${eventId}`,
  );
}

export async function upsertCfp(db: Database, eventId: string, input: CfpInput): Promise<void> {
  const columns = {...input, criteria: JSON.stringify(input.criteria)};
  await executeStatement(
    db,
    sql`INSERT INTO cfps ${buildInsertValues({...columns, eventId})}
        ON CONFLICT (event_id) DO UPDATE SET ${buildAssignments(columns)}`,
  );
}
