import type {Receipt} from '../../../domain/api/receipts';
import type {AppContext} from '../../context';
import {sql} from '../../db/query';
import {acquireAdvisoryLock, runInTransaction} from '../../db/transaction';
import {defineJob, enqueueSelectedRowJobs} from '../../jobs/job';
import {getReceipt, listUserReceipts, selectEmailDuePaymentIds, updateReceiptNumbers} from './queries';
import {sendReceiptEmailJob} from './receiptEmail';

export const issueReceiptsJob = defineJob('issue_receipts');

/** Numbers each succeeded payment of the organization that has no number, and queues its email. */
export function issueReceipts(context: AppContext, orgId: string): Promise<void> {
  return runInTransaction(context, async transaction => {
    await acquireAdvisoryLock(transaction, `receipt numbers ${orgId}`);
    const paymentIds = await updateReceiptNumbers(transaction.db, orgId);
    await enqueueSelectedRowJobs(
      transaction.db,
      sendReceiptEmailJob,
      sql`${selectEmailDuePaymentIds()} AND id = ANY(${paymentIds})`,
      'bulk',
    );
  });
}

/** A reader who arrives before `issueReceiptsJob` has run does not wait for it. */
async function ensureReceiptIssued(context: AppContext, receipt: Receipt): Promise<Receipt> {
  if (receipt.status !== 'succeeded' || receipt.number !== null) {
    return receipt;
  }
  await issueReceipts(context, receipt.event.orgId);
  return getReceipt(context.db, receipt.paymentId);
}

export async function getIssuedReceipt(context: AppContext, paymentId: string): Promise<Receipt> {
  return ensureReceiptIssued(context, await getReceipt(context.db, paymentId));
}

export async function listIssuedReceipts(context: AppContext, userId: string): Promise<Receipt[]> {
  const receipts = await listUserReceipts(context.db, userId);
  return Promise.all(receipts.map(receipt => ensureReceiptIssued(context, receipt)));
}
