import sharp from 'sharp';
import {getFileId} from '../../../domain/api/files';
import type {AppContext} from '../../context';
import type {Letterhead} from '../../templates/pdf/document';
import {readFileContent} from '../files/service';
import {getOrganization} from './queries';

const MAX_LOGO_EDGE = 480;

export async function loadLetterhead(context: AppContext, orgId: string): Promise<Letterhead> {
  const {name, logoUrl} = await getOrganization(context.db, orgId);
  const logoFileId = getFileId(logoUrl);
  if (!logoFileId) {
    return {name, logo: null};
  }
  const logo = await sharp(await readFileContent(context, logoFileId))
    .resize(MAX_LOGO_EDGE, MAX_LOGO_EDGE, {fit: 'inside', withoutEnlargement: true})
    .png()
    .toBuffer();
  return {name, logo};
}
