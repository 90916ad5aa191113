import {
  formatReceiptTitle,
  getTaxStatement,
  listReceiptAmountLines,
  listReceiptDetailLines,
} from '../../../domain/receipts';
import type {AppContext} from '../../context';
import {runInTransaction} from '../../db/transaction';
import {defineJob} from '../../jobs/job';
import {enqueueEmails} from '../outbox/service';
import {buildOpenAppBlock} from '../system/appLinks';
import {claimReceiptEmail, getReceipt} from './queries';
import {renderReceiptPdf} from './receiptPdf';

export const sendReceiptEmailJob = defineJob('send_receipt_email');

export function getReceiptLinkPath(payment: {id: string}): string {
  return `receipts/${payment.id}`;
}

/** Hands the receipt to the outbox at most once. */
export function sendReceiptEmail(context: AppContext, paymentId: string): Promise<void> {
  return runInTransaction(context, async transaction => {
    const receipt = await getReceipt(transaction.db, paymentId);
    if (!(await claimReceiptEmail(transaction.db, paymentId)) || !receipt.payerEmail) {
      return;
    }
    const {organizationName} = receipt;
    const title = formatReceiptTitle(receipt);
    const taxStatement = getTaxStatement(receipt);
    const pdf = await renderReceiptPdf(transaction, receipt);
    await enqueueEmails(transaction, [
      {
        to: receipt.payerEmail,
        subject: `${title} from ${organizationName}`,
        heading:
          receipt.purpose === 'donation' && receipt.isFulfilled ? 'Thank you for your gift' : 'Your receipt',
        organization: {name: organizationName, contactEmail: receipt.organizationEmail},
        blocks: [
          {type: 'paragraph', text: receipt.thankYouMessage ?? `${organizationName} received your payment.`},
          {type: 'table', title: receipt.description, rows: listReceiptAmountLines(receipt)},
          {type: 'table', title, rows: listReceiptDetailLines(receipt)},
          buildOpenAppBlock(transaction.config, getReceiptLinkPath({id: paymentId})),
          {
            type: 'footnote',
            text: `${taxStatement ?? ''} Please keep the attached PDF for your records.`.trim(),
          },
        ],
        attachments: [{filename: `${title}.pdf`, base64: pdf.toString('base64')}],
      },
    ]);
  });
}
