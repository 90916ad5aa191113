import {fundraisingRoutes} from '../../../domain/api/fundraising';
import {runInTransaction} from '../../db/transaction';
import {streamDownload} from '../../http/download';
import {handleRoute} from '../../http/handler';
import {getEventSummary} from '../events/queries';
import {getPayment} from '../payments/queries';
import {issueReceipts} from '../receipts/service';
import {refundContribution} from './contributions';
import {generateContributionCsv} from './export';
import {getContribution, listContributionPage} from './queries';
import {getFundraising, saveSettings} from './service';

export const routes = [
  handleRoute(fundraisingRoutes.getFundraising, ({context, user, params}) =>
    getFundraising(context, params.id, user.id),
  ),

  handleRoute(fundraisingRoutes.saveFundraisingSettings, async ({context, user, params, body}) => {
    await saveSettings(context, params.id, body);
    return getFundraising(context, params.id, user.id);
  }),

  handleRoute(fundraisingRoutes.listContributions, ({context, params, query}) =>
    listContributionPage(context.db, params.id, query),
  ),

  handleRoute(fundraisingRoutes.exportContributions, async ({context, params, response}) => {
    const event = await getEventSummary(context.db, params.id);
    await issueReceipts(context, event.orgId);
    await streamDownload(
      response,
      `${event.title} fundraising.csv`,
      generateContributionCsv(context.db, event),
    );
  }),

  handleRoute(fundraisingRoutes.refundContribution, ({context, user, params: {paymentId}}) =>
    runInTransaction(context, async transaction => {
      const payment = await getPayment(transaction.db, paymentId);
      await refundContribution(transaction, payment, {
        requestedBy: user.id,
        title: 'Your payment is being refunded',
      });
      return getContribution(transaction.db, paymentId);
    }),
  ),
];
