import {DatabaseError} from 'pg';
import {
  buildInsertValues,
  executeStatement,
  queryOptionalRow,
  queryRow,
  sql,
  type Database,
} from '../../db/query';

export interface FileMetadata {
  uploadedBy: string | null;
  contentType: string;
  byteCount: number;
  width?: number | null;
  height?: number | null;
}

export interface FileRecord extends FileMetadata {
  id: string;
  url: string;
}

const FOREIGN_KEY_VIOLATION = '23503';
const FILE_COLUMNS = sql`id, build_file_url(id) AS url, uploaded_by, content_type, byte_count, width, height`;

export function insertFile(
  db: Database,
  file: FileMetadata & {id: string; createdAt: Date},
): Promise<FileRecord> {
  return queryRow(db, sql`INSERT INTO files ${buildInsertValues(file)} RETURNING ${FILE_COLUMNS}`);
}

export function findFile(db: Database, fileId: string): Promise<FileRecord | undefined> {
  return queryOptionalRow(db, sql`SELECT ${FILE_COLUMNS} FROM files WHERE id = ${fileId}`);
}

/** Returns false, deleting nothing, when another row refers to the file. */
export async function deleteUnreferencedFile(db: Database, fileId: string): Promise<boolean> {
  try {
    await executeStatement(db, sql`DELETE FROM files WHERE id = ${fileId}`);
    return true;
  } catch (error) {
    if (error instanceof DatabaseError && error.code === FOREIGN_KEY_VIOLATION) {
      return false;
    }
    throw error;
  }
}
