import {promisify} from 'node:util';
import {gzip} from 'node:zlib';
import {LRUCache} from 'lru-cache';
import {MEGABYTE} from '../../../domain/limits';
import type {Database} from '../../db/query';
import {getProgramJson} from './queries';

const bodiesByVersion = new LRUCache<string, Buffer, {db: Database; eventId: string}>({
  maxSize: 16 * MEGABYTE,
  sizeCalculation: body => body.length,
  ignoreFetchAbort: true,
  fetchMethod: async (_version, _staleBody, {context: {db, eventId}}) =>
    promisify(gzip)(await getProgramJson(db, eventId), {level: 3}),
});

/** The program as gzipped JSON, no older than `version`. After an edit every phone asks for it, so it is built once. */
export function getCompressedProgram(db: Database, eventId: string, version: string): Promise<Buffer> {
  return bodiesByVersion.forceFetch(version, {context: {db, eventId}});
}
