import {reportRoutes} from '../../../domain/api/reports';
import {sendDownload, streamDownload} from '../../http/download';
import {handleRoute} from '../../http/handler';
import {getEventSummary} from '../events/queries';
import {loadLetterhead} from '../organizations/letterhead';
import {generateTransactionCsv} from './export';
import {renderReportPdf} from './reportPdf';
import {getEventReport} from './service';

export const routes = [
  handleRoute(reportRoutes.getReport, ({context, params}) => getEventReport(context, params.id)),

  handleRoute(reportRoutes.getReportPdf, async ({context, grant, params, response}) => {
    const [report, letterhead] = await Promise.all([
      getEventReport(context, params.id),
      loadLetterhead(context, grant.orgId),
    ]);
    sendDownload(response, `${report.event.title} report.pdf`, await renderReportPdf(report, letterhead));
  }),

  handleRoute(reportRoutes.exportTransactions, async ({context: {db}, params, response}) => {
    const event = await getEventSummary(db, params.id);
    await streamDownload(response, `${event.title} transactions.csv`, generateTransactionCsv(db, event));
  }),
];
