import {readFile} from 'node:fs/promises';
import {programImportRoutes} from '../../../domain/api/programImport';
import {sendCsv} from '../../http/download';
import {handleRoute} from '../../http/handler';
import {getEventSummary} from '../events/queries';
import {buildTemplateRows} from './csv/columns';
import {importProgram} from './service';

export const routes = [
  handleRoute(programImportRoutes.importProgram, async ({context, params, query, file}) =>
    importProgram(context, params.id, await readFile(file.path), query),
  ),

  handleRoute(programImportRoutes.getImportTemplate, async ({context, params, response}) => {
    sendCsv(
      response,
      'Program template.csv',
      buildTemplateRows(await getEventSummary(context.db, params.id)),
    );
  }),
];
