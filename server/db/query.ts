import {DatabaseError, type ClientBase} from 'pg';
import sql, {join, raw, type Sql} from 'sql-template-tag';

export {empty, join, raw, type Sql} from 'sql-template-tag';
export {sql};

export type Database = Pick<ClientBase, 'query'>;

const MAX_PREPARED_STATEMENTS = 2000;
const statementNames = new Map<string, string>();

/** Naming a statement makes pg prepare it once per connection. */
function getStatementName(text: string): string | undefined {
  if (!statementNames.has(text) && statementNames.size < MAX_PREPARED_STATEMENTS) {
    statementNames.set(text, `statement_${statementNames.size}`);
  }
  return statementNames.get(text);
}

function sendStatement(db: Database, {text, values}: Sql) {
  return db.query<unknown[]>({name: getStatementName(text), text, values, rowMode: 'array'});
}

/** Runs `statement` and returns its rows with camelCase keys. */
export async function queryRows<Row>(db: Database, statement: Sql): Promise<Row[]> {
  const {fields, rows} = await sendStatement(db, statement);
  const keys = fields.map(({name}) => name.replace(/_(.)/g, (_, letter: string) => letter.toUpperCase()));
  return rows.map(values => {
    const row: Record<string, unknown> = {};
    keys.forEach((key, index) => (row[key] = values[index]));
    return row as Row;
  });
}

export async function queryOptionalRow<Row>(db: Database, statement: Sql): Promise<Row | undefined> {
  return (await queryRows<Row>(db, statement))[0];
}

function getFirstRow<Row>([row]: Row[], statement: Sql): Row {
  if (row === undefined) {
    throw new Error(`expected one row: rowCount=0 statement=${statement.text}`);
  }
  return row;
}

/** For a statement that always yields a row; none is a programming error. */
export async function queryRow<Row>(db: Database, statement: Sql): Promise<Row> {
  return getFirstRow(await queryRows<Row>(db, statement), statement);
}

/** Returns the first column of every row. */
export async function queryValues<Value>(db: Database, statement: Sql): Promise<Value[]> {
  return (await sendStatement(db, statement)).rows.map(values => values[0] as Value);
}

export async function queryOptionalValue<Value>(db: Database, statement: Sql): Promise<Value | undefined> {
  return (await queryValues<Value>(db, statement))[0];
}

/** As `queryRow`, for the first column. */
export async function queryValue<Value>(db: Database, statement: Sql): Promise<Value> {
  return getFirstRow(await queryValues<Value>(db, statement), statement);
}

/** Returns the number of affected rows. */
export async function executeStatement(db: Database, statement: Sql): Promise<number> {
  return (await sendStatement(db, statement)).rowCount ?? 0;
}

function listColumns(record: object): {column: Sql; value: unknown}[] {
  return Object.entries(record)
    .filter(([, value]) => value !== undefined)
    .map(([key, value]) => {
      if (!/^[a-z][a-zA-Z0-9]*$/.test(key)) {
        throw new Error(`invalid column key: key=${key}`);
      }
      return {column: raw(key.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`)), value};
    });
}

/** `(first_name, …) VALUES ($1, …)` from the defined properties of `record`. */
export function buildInsertValues(record: object): Sql {
  const columns = listColumns(record);
  return sql`(${join(columns.map(({column}) => column))}) VALUES (${join(columns.map(({value}) => value))})`;
}

/** `first_name = $1, …` from the defined properties of `record`; a no-op assignment when it has none. */
export function buildAssignments(record: object): Sql {
  const assignments = listColumns(record).map(({column, value}) => sql`${column} = ${value}`);
  return assignments.length > 0 ? join(assignments) : sql`id = id`;
}

/** Awaits `operation`, replacing a violation of a named constraint with the error that its factory creates. */
export async function mapConstraintErrors<Result>(
  operation: Promise<Result>,
  errorFactories: Record<string, () => Error>,
): Promise<Result> {
  try {
    return await operation;
  } catch (error) {
    throw (error instanceof DatabaseError && errorFactories[error.constraint ?? '']?.()) || error;
  }
}
