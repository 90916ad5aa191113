import type {AnswerTotal, Survey, SurveyComment, SurveyResults} from '../../../domain/api/surveys';
import type {Role} from '../../../domain/roles';
import {DEFAULT_SURVEY_QUESTIONS} from '../../../domain/surveys';
import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  queryValues,
  sql,
  type Database,
  type Sql,
} from '../../db/query';
import {selectEventRoles} from '../../http/authorization';
import {EVENT_SUMMARY_JSON} from '../events/queries';

type SurveyDefinition = Pick<Survey, 'questions' | 'creditHours' | 'version'>;
type Participation = Pick<Survey, 'event' | 'viewerHasResponded' | 'viewerTickets'> & {roles: Role[]};

export async function getSurveyDefinition(db: Database, eventId: string): Promise<SurveyDefinition> {
  const definition = await queryOptionalRow<SurveyDefinition>(
    db,
    sql`SELECT questions, credit_hours, version FROM surveys WHERE event_id = ${eventId}`,
  );
  return definition ?? {questions: DEFAULT_SURVEY_QUESTIONS, creditHours: null, version: 1};
}

export async function upsertSurveyDefinition(
  db: Database,
  eventId: string,
  {questions, creditHours, version}: SurveyDefinition,
): Promise<void> {
  await executeStatement(
    db,
    sql`INSERT INTO surveys (event_id, questions, credit_hours, version)
        VALUES (${eventId}, ${JSON.stringify(questions)}, ${creditHours}, ${version}) ON CONFLICT (event_id) DO UPDATE
        SET questions = excluded.questions, credit_hours = excluded.credit_hours, version = excluded.version`,
  );
}

/** `viewerTickets` starts with the ticket in the user's own name. */
export function findParticipation(
  db: Database,
  eventId: string,
  userId: string,
): Promise<Participation | undefined> {
  return queryOptionalRow(
    db,
    sql`SELECT ${EVENT_SUMMARY_JSON} AS event, ${selectEventRoles(userId)} AS roles,
          EXISTS (SELECT FROM survey_responses WHERE event_id = events.id AND user_id = ${userId}) AS viewer_has_responded,
          (SELECT coalesce(json_agg(json_build_object('id', tickets.id, 'holderName', holder_name, 'status', tickets.status)
             ORDER BY holder_name <> users.name, tickets.created_at, position), '[]')
           FROM tickets JOIN users ON users.id = holder_user_id
           WHERE holder_user_id = ${userId} AND event_id = events.id AND tickets.status <> 'void') AS viewer_tickets
        FROM events JOIN organizations ON organizations.id = events.org_id WHERE events.id = ${eventId}`,
  );
}

export function listAnsweredQuestionIds(
  db: Database,
  eventId: string,
  questionIds: readonly string[],
): Promise<string[]> {
  return queryValues(
    db,
    sql`SELECT candidate_id FROM unnest(${questionIds}::uuid[]) AS candidate_id
        WHERE EXISTS (SELECT FROM survey_answers WHERE event_id = ${eventId} AND question_id = candidate_id)`,
  );
}

export async function insertSurveyResponse(
  db: Database,
  eventId: string,
  userId: string,
  valuesByQuestionId: Record<string, string>,
  now: Date,
): Promise<void> {
  await executeStatement(
    db,
    sql`WITH response AS (
          INSERT INTO survey_responses (event_id, user_id, submitted_at) VALUES (${eventId}, ${userId}, ${now}))
        INSERT INTO survey_answers (event_id, question_id, value)
        SELECT ${eventId}, * FROM unnest(${Object.keys(valuesByQuestionId)}::uuid[], ${Object.values(valuesByQuestionId)}::text[])`,
  );
}

function selectNonrespondentIds(eventId: string): Sql {
  return sql`SELECT holder_user_id FROM tickets WHERE event_id = ${eventId} AND status <> 'void' AND holder_user_id IS NOT NULL
    EXCEPT SELECT user_id FROM survey_responses WHERE event_id = ${eventId}`;
}

export function listNonrespondentIds(db: Database, eventId: string): Promise<string[]> {
  return queryValues(db, selectNonrespondentIds(eventId));
}

export function countResponses(db: Database, eventId: string): Promise<Omit<SurveyResults, 'questions'>> {
  return queryRow(
    db,
    sql`SELECT count(*) AS response_count,
          count(*) + (SELECT count(*) FROM (${selectNonrespondentIds(eventId)}) AS nonrespondents) AS eligible_count
        FROM survey_responses WHERE event_id = ${eventId}`,
  );
}

/** The answers to each of `textQuestionIds` are counted together, under an empty label. */
export function listAnswerTotals(
  db: Database,
  eventId: string,
  textQuestionIds: readonly string[],
): Promise<(AnswerTotal & {questionId: string})[]> {
  return queryRows(
    db,
    sql`SELECT question_id, CASE WHEN question_id = ANY(${textQuestionIds}) THEN '' ELSE value END AS label, count(*)
        FROM survey_answers WHERE event_id = ${eventId} GROUP BY 1, 2`,
  );
}

export function listComments(
  db: Database,
  eventId: string,
  questionId: string,
  limit: number,
  afterId = '00000000-0000-0000-0000-000000000000',
): Promise<SurveyComment[]> {
  return queryRows(
    db,
    sql`SELECT id, value AS text FROM survey_answers
        WHERE event_id = ${eventId} AND question_id = ${questionId} AND id > ${afterId} ORDER BY id LIMIT ${limit}`,
  );
}

export function selectUninvitedEventIds(now: Date): Sql {
  return sql`SELECT id FROM events WHERE status = 'published' AND survey_invited_at < ends_at AND ends_at <= ${now}`;
}

export async function updateInvitationTime(db: Database, eventId: string, now: Date): Promise<void> {
  await executeStatement(db, sql`UPDATE events SET survey_invited_at = ${now} WHERE id = ${eventId}`);
}
