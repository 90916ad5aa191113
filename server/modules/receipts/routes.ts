import {receiptRoutes} from '../../../domain/api/receipts';
import {formatReceiptTitle} from '../../../domain/receipts';
import {sendDownload} from '../../http/download';
import {ConflictError} from '../../http/errors';
import {handleRoute} from '../../http/handler';
import {renderReceiptPdf} from './receiptPdf';
import {getIssuedReceipt, listIssuedReceipts} from './service';

export const routes = [
  handleRoute(receiptRoutes.listReceipts, async ({context, user}) => ({
    items: await listIssuedReceipts(context, user.id),
  })),

  handleRoute(receiptRoutes.getReceipt, ({context, params}) => getIssuedReceipt(context, params.id)),

  handleRoute(receiptRoutes.getReceiptPdf, async ({context, params, response}) => {
    const receipt = await getIssuedReceipt(context, params.id);
    if (receipt.number === null) {
      throw new ConflictError(
        'payment_incomplete',
        'The receipt is ready once the payment has gone through.',
      );
    }
    sendDownload(response, `${formatReceiptTitle(receipt)}.pdf`, await renderReceiptPdf(context, receipt));
  }),
];
