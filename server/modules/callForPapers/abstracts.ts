import {
  MAX_ABSTRACTS_PER_AUTHOR,
  type Abstract,
  type AbstractInput,
  type AbstractUpdate,
  type Cfp,
  type VisibleAbstract,
} from '../../../domain/api/callForPapers';
import {isCfpOpen, isDecided} from '../../../domain/callForPapers';
import {hasAnyRole, ORGANIZER_ROLES} from '../../../domain/roles';
import {formatDateTime} from '../../../domain/time';
import type {AppContext} from '../../context';
import {mapConstraintErrors} from '../../db/query';
import {runInTransaction} from '../../db/transaction';
import {ConflictError, ValidationError} from '../../http/errors';
import {createEntityOnce, type IdempotencyKey} from '../../http/idempotency';
import {getVisibleEvent} from '../events/service';
import {sendNotification} from '../notifications/service';
import {
  countAuthorAbstracts,
  deleteUnsubmittedAbstract,
  insertAbstract,
  listReadableAbstracts,
  updateAbstractRow,
} from './abstractQueries';
import {fillAssignments} from './assignments';
import {getAbstract, lockAbstract, lockCfp} from './cfp';
import {listCurrentRevisionReviewerIds} from './reviewQueries';

const ABSTRACT_CONSTRAINT_ERRORS = {
  abstracts_body: () => new ValidationError({body: 'Describe your talk before you submit it.'}),
};

function assertCfpOpen({clock}: AppContext, cfp: Cfp): void {
  if (!isCfpOpen(cfp, clock.getCurrentTime())) {
    throw new ConflictError(
      'cfp_closed',
      cfp.event.status === 'cancelled'
        ? 'This event was cancelled.'
        : `The call for papers closed on ${formatDateTime(cfp.deadline, cfp.event.timezone)}.`,
    );
  }
}

export async function createAbstract(
  context: AppContext,
  owner: Pick<Abstract, 'eventId' | 'userId'>,
  input: AbstractInput,
  idempotencyKey: IdempotencyKey | null,
): Promise<Abstract> {
  const {eventId, userId} = owner;
  await getVisibleEvent(context, eventId, userId);
  const abstractId = await createEntityOnce(context, idempotencyKey, async (transaction, id) => {
    const {db, clock} = transaction;
    const cfp = await lockCfp(transaction, eventId);
    assertCfpOpen(transaction, cfp);
    if ((await countAuthorAbstracts(db, eventId, userId)) >= MAX_ABSTRACTS_PER_AUTHOR) {
      throw new ConflictError(
        'abstract_limit',
        `You can have at most ${MAX_ABSTRACTS_PER_AUTHOR} abstracts for one event.`,
      );
    }
    await mapConstraintErrors(
      insertAbstract(db, {...input, ...owner, id, cfpId: cfp.id, createdAt: clock.getCurrentTime()}),
      ABSTRACT_CONSTRAINT_ERRORS,
    );
    await fillAssignments(transaction, eventId);
  });
  return getAbstract(context, abstractId);
}

export function updateAbstract(
  context: AppContext,
  abstractId: string,
  changes: AbstractUpdate,
): Promise<Abstract> {
  return runInTransaction(context, async transaction => {
    const {cfp, abstract} = await lockAbstract(transaction, abstractId);
    assertCfpOpen(transaction, cfp);
    if (isDecided(abstract)) {
      throw new ConflictError(
        'abstract_decided',
        'The organizers have decided on this abstract, so it can’t be changed.',
      );
    }
    const {title = abstract.title, body = abstract.body} = changes;
    const hasTextChanged = title !== abstract.title || body !== abstract.body;
    if (hasTextChanged && changes.status === 'submitted') {
      await sendNotification(transaction, {
        userIds: await listCurrentRevisionReviewerIds(transaction.db, abstractId),
        eventId: cfp.eventId,
        kind: 'abstract',
        title: 'An abstract changed after your review',
        body: `“${title}” was edited. Please check that your scores still fit.`,
        linkPath: `events/${cfp.eventId}/reviews`,
      });
    }
    await mapConstraintErrors(
      updateAbstractRow(transaction.db, abstractId, changes, hasTextChanged),
      ABSTRACT_CONSTRAINT_ERRORS,
    );
    await fillAssignments(transaction, cfp.eventId);
    return getAbstract(transaction, abstractId);
  });
}

export async function deleteAbstract({db}: AppContext, abstractId: string): Promise<void> {
  if (!(await deleteUnsubmittedAbstract(db, abstractId))) {
    throw new ConflictError('abstract_submitted', 'Only a draft or a withdrawn abstract can be deleted.');
  }
}

export async function listVisibleAbstracts(
  context: AppContext,
  eventId: string,
  viewerId: string,
): Promise<VisibleAbstract[]> {
  const {viewerRoles} = await getVisibleEvent(context, eventId, viewerId);
  const isOrganizer = hasAnyRole(viewerRoles, ORGANIZER_ROLES);
  const abstracts = await listReadableAbstracts(context.db, eventId, viewerId, isOrganizer);
  return abstracts.map(({userId, ...anonymized}) =>
    isOrganizer || userId === viewerId ? {...anonymized, userId} : anonymized,
  );
}
