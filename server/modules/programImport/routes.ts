import {readFile} from 'node:fs/promises';
import {programImportRoutes} from '../../../domain/api/programImport';
import {sendDownload} from '../../http/download';
import {handleRoute} from '../../http/handler';
import {getEventSummary} from '../events/queries';
import {renderTemplateCsv} from './csv/template';
import {importProgram} from './service';

export const routes = [
  handleRoute(programImportRoutes.importProgram, async ({context, params, query, file}) =>
    importProgram(context, params.id, await readFile(file.path), query),
  ),

  handleRoute(programImportRoutes.getImportTemplate, async ({context, params, response}) => {
    sendDownload(
      response,
      'Program template.csv',
      renderTemplateCsv(await getEventSummary(context.db, params.id)),
    );
  }),
];
