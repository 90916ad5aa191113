import moment from 'moment-timezone';
import type {Abstract, Cfp, CfpInput} from '../../../domain/api/callForPapers';
import type {AppContext, Transaction} from '../../context';
import {acquireAdvisoryLock} from '../../db/transaction';
import {requireFound} from '../../http/errors';
import {getEventSummary} from '../events/queries';
import {findAbstract} from './abstractQueries';
import {findCfp, upsertCfp} from './cfpQueries';

export const NO_CFP_MESSAGE = 'This event has no call for papers.';

export async function getCfp({db}: AppContext, eventId: string): Promise<Cfp> {
  return requireFound(await findCfp(db, eventId), NO_CFP_MESSAGE);
}

/** Serializes changes to the abstracts, assignments and decisions of one event. */
export async function lockCfp(transaction: Transaction, eventId: string): Promise<Cfp> {
  await acquireAdvisoryLock(transaction, `cfp:${eventId}`);
  return getCfp(transaction, eventId);
}

export async function saveCfp(context: AppContext, eventId: string, input: CfpInput): Promise<Cfp> {
  const {timezone} = await getEventSummary(context.db, eventId);
  const deadline = input.deadline.includes('T')
    ? input.deadline
    : moment.tz(input.deadline, timezone).endOf('day').toISOString();
  await upsertCfp(context.db, eventId, {...input, deadline});
  return getCfp(context, eventId);
}

export async function getAbstract({db}: AppContext, abstractId: string): Promise<Abstract> {
  return requireFound(await findAbstract(db, abstractId));
}

/** Takes the lock of the abstract's call for papers, and reads both under it. */
export async function lockAbstract(
  transaction: Transaction,
  abstractId: string,
): Promise<{cfp: Cfp; abstract: Abstract}> {
  const cfp = await lockCfp(transaction, (await getAbstract(transaction, abstractId)).eventId);
  return {cfp, abstract: await getAbstract(transaction, abstractId)};
}
