import {createReadStream} from 'node:fs';
import {text} from 'node:stream/consumers';
import type {Session} from '../../../domain/api/program';
import type {AppContext} from '../../context';
import {requireFound, ValidationError} from '../../http/errors';
import type {UploadedFile} from '../../http/upload';
import {enqueueJob} from '../../jobs/job';
import {deleteFileJob, storeFile} from '../files/service';
import {editProgramEntity} from '../program/service';
import {updateSession} from '../program/sessions';
import {findSessionSlides, type SpeakerSessionKey} from './queries';

async function assertPdfContent({path}: UploadedFile): Promise<void> {
  if (!/^\s*%PDF-\d/.test(await text(createReadStream(path, {end: 1023})))) {
    throw new ValidationError({file: 'That file isn’t a PDF. Export your slides as a PDF and try again.'});
  }
}

async function getSlidesFileId({db}: AppContext, key: SpeakerSessionKey): Promise<string | null> {
  return requireFound(await findSessionSlides(db, key), 'This session isn’t assigned to that speaker.')
    .slidesFileId;
}

/** The previous file is deleted only after the session has stopped referring to it. */
export function setSessionSlides(
  context: AppContext,
  key: SpeakerSessionKey,
  slidesFileId: string | null,
): Promise<Session> {
  return editProgramEntity(context, 'sessions', key.sessionId, async transaction => {
    const previousFileId = await getSlidesFileId(transaction, key);
    if (previousFileId) {
      await enqueueJob(transaction.db, deleteFileJob, {id: previousFileId});
    }
    return updateSession(transaction, key.sessionId, {slidesFileId});
  });
}

export async function uploadSlides(
  context: AppContext,
  key: SpeakerSessionKey,
  file: UploadedFile,
  uploadedBy: string,
): Promise<Session> {
  await getSlidesFileId(context, key);
  await assertPdfContent(file);
  const {id} = await storeFile(context, createReadStream(file.path), {
    uploadedBy,
    contentType: 'application/pdf',
    byteCount: file.byteCount,
  });
  return setSessionSlides(context, key, id);
}
