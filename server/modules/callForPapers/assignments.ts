import type {AssignmentOverview, AssignmentSettings} from '../../../domain/api/reviews';
import {distributeAssignments} from '../../../domain/reviewAssignment';
import type {AppContext, Transaction} from '../../context';
import {runInTransaction} from '../../db/transaction';
import {ConflictError, requireFound, ValidationError} from '../../http/errors';
import {
  deleteAbstractAssignments,
  deleteEventAssignments,
  findAssignmentSettings,
  insertAssignments,
  insertReviewedAssignments,
  listAssignableAbstracts,
  listReviewerIds,
  listReviewers,
  updateAssignmentSettings,
} from './assignmentQueries';
import {lockAbstract, lockCfp, NO_CFP_MESSAGE} from './cfp';

/** In `even` mode, assigns reviewers to every abstract that has too few. The caller holds `lockCfp`. */
export async function fillAssignments({db}: Transaction, eventId: string): Promise<void> {
  const settings = await findAssignmentSettings(db, eventId);
  if (settings?.assignmentMode === 'even') {
    const abstracts = await listAssignableAbstracts(db, eventId);
    const reviewerIds = await listReviewerIds(db, eventId);
    await insertAssignments(db, distributeAssignments(abstracts, reviewerIds, settings.reviewsPerAbstract));
  }
}

export async function getAssignmentOverview({db}: AppContext, eventId: string): Promise<AssignmentOverview> {
  const settings = requireFound(await findAssignmentSettings(db, eventId), NO_CFP_MESSAGE);
  const minReviewerCount = settings.assignmentMode === 'even' ? settings.reviewsPerAbstract : 1;
  const abstracts = await listAssignableAbstracts(db, eventId);
  return {
    ...settings,
    reviewers: await listReviewers(db, eventId),
    underassignedCount: abstracts.filter(({reviewerIds}) => reviewerIds.length < minReviewerCount).length,
  };
}

/** In every mode, a reviewer keeps the abstracts that they have scored. */
export function saveAssignmentSettings(
  context: AppContext,
  eventId: string,
  settings: AssignmentSettings,
): Promise<void> {
  return runInTransaction(context, async transaction => {
    const {db} = transaction;
    await lockCfp(transaction, eventId);
    await updateAssignmentSettings(db, eventId, settings);
    if (settings.assignmentMode === 'even') {
      await deleteEventAssignments(db, eventId);
    }
    await insertReviewedAssignments(db, eventId);
    await fillAssignments(transaction, eventId);
  });
}

export function assignReviewers(
  context: AppContext,
  abstractId: string,
  reviewerIds: string[],
): Promise<void> {
  return runInTransaction(context, async transaction => {
    const {db} = transaction;
    const {abstract} = await lockAbstract(transaction, abstractId);
    if ((await findAssignmentSettings(db, abstract.eventId))?.assignmentMode !== 'manual') {
      throw new ConflictError(
        'assignment_automatic',
        'Reviewers are assigned automatically. Choose “By hand” under Reviewers first.',
      );
    }
    if (reviewerIds.includes(abstract.userId)) {
      throw new ValidationError({reviewerIds: 'Nobody can review their own abstract.'});
    }
    const eventReviewerIds = await listReviewerIds(db, abstract.eventId);
    if (!reviewerIds.every(id => eventReviewerIds.includes(id))) {
      throw new ValidationError({reviewerIds: 'Choose among this event’s reviewers.'});
    }
    await deleteAbstractAssignments(db, abstractId);
    await insertAssignments(
      db,
      reviewerIds.map(reviewerId => ({abstractId, reviewerId})),
    );
  });
}
