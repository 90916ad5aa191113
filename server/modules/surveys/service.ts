import {randomUUID} from 'node:crypto';
import type {
  Survey,
  SurveyAnswers,
  SurveyInput,
  SurveyQuestion,
  SurveyQuestionInput,
} from '../../../domain/api/surveys';
import {hasAnyRole, ORGANIZER_ROLES} from '../../../domain/roles';
import {isSurveyOpen, validateSurveyAnswers} from '../../../domain/surveys';
import type {AppContext, Transaction} from '../../context';
import {acquireAdvisoryLock, runInTransaction} from '../../db/transaction';
import {assertCurrentVersion} from '../../http/editConflict';
import {ConflictError, ForbiddenError, NotFoundError, ValidationError} from '../../http/errors';
import {createEntityOnce, type IdempotencyKey} from '../../http/idempotency';
import {
  findParticipation,
  getSurveyDefinition,
  insertSurveyResponse,
  listAnsweredQuestionIds,
  upsertSurveyDefinition,
} from './queries';

const TICKET_REQUIRED_MESSAGE = 'This survey is for people who hold a ticket to the event.';

export async function getSurvey({db, clock}: AppContext, eventId: string, userId: string): Promise<Survey> {
  const participation = await findParticipation(db, eventId, userId);
  const isOrganizer = hasAnyRole(participation?.roles ?? [], ORGANIZER_ROLES);
  if (!participation || (!isOrganizer && participation.viewerTickets.length === 0)) {
    throw new NotFoundError(TICKET_REQUIRED_MESSAGE);
  }
  const {event, viewerHasResponded, viewerTickets} = participation;
  const definition = await getSurveyDefinition(db, eventId);
  const questionIds = definition.questions.map(({id}) => id);
  return {
    ...definition,
    event,
    viewerHasResponded,
    viewerTickets,
    isOpen: isSurveyOpen(event, clock.getCurrentTime().getTime()),
    answeredQuestionIds: isOrganizer ? await listAnsweredQuestionIds(db, eventId, questionIds) : [],
  };
}

/** Keeps a response from being validated against questions that an edit is replacing. */
async function lockSurvey(transaction: Transaction, eventId: string, userId: string): Promise<Survey> {
  await acquireAdvisoryLock(transaction, `survey ${eventId}`);
  return getSurvey(transaction, eventId, userId);
}

/** An input keeps an existing question's ID, at most once, only while its type is the same. */
function assignQuestionIds(
  inputs: readonly SurveyQuestionInput[],
  existingQuestions: readonly SurveyQuestion[],
): SurveyQuestion[] {
  const usedIds = new Set<string>();
  return inputs.map(input => {
    const match = existingQuestions.find(
      ({id, type, label}) =>
        !usedIds.has(id) &&
        type === input.type &&
        (input.id ? id === input.id : label === input.label && !inputs.some(other => other.id === id)),
    );
    const id = match?.id ?? randomUUID();
    usedIds.add(id);
    return {...input, id};
  });
}

export function saveSurvey(
  context: AppContext,
  eventId: string,
  userId: string,
  input: SurveyInput,
): Promise<void> {
  return runInTransaction(context, async transaction => {
    const survey = await lockSurvey(transaction, eventId, userId);
    assertCurrentVersion(input.version, survey.version, 'survey');
    const questions = assignQuestionIds(input.questions, survey.questions);
    const removedQuestion = survey.questions.find(
      ({id}) => survey.answeredQuestionIds.includes(id) && !questions.some(question => question.id === id),
    );
    if (removedQuestion) {
      throw new ConflictError(
        'question_answered',
        `“${removedQuestion.label}” already has answers, so it can’t be removed or change its type.`,
      );
    }
    const {creditHours = survey.creditHours} = input;
    await upsertSurveyDefinition(transaction.db, eventId, {
      questions,
      creditHours,
      version: survey.version + 1,
    });
  });
}

export async function submitSurveyResponse(
  context: AppContext,
  eventId: string,
  userId: string,
  answers: SurveyAnswers,
  idempotencyKey: IdempotencyKey | null,
): Promise<void> {
  // A hash of the body, stored beside the user's ID, would link the user to their answers.
  const anonymousKey = idempotencyKey && {...idempotencyKey, requestHash: Buffer.from(eventId)};
  await createEntityOnce(context, anonymousKey, async transaction => {
    const survey = await lockSurvey(transaction, eventId, userId);
    if (survey.viewerTickets.length === 0) {
      throw new ForbiddenError(TICKET_REQUIRED_MESSAGE);
    }
    if (!survey.isOpen) {
      throw new ConflictError('survey_locked', 'The survey opens when the event ends.');
    }
    if (survey.viewerHasResponded) {
      throw new ConflictError('already_responded', 'You’ve already answered this survey. Thank you!');
    }
    const {values, errors} = validateSurveyAnswers(survey.questions, answers);
    if (Object.keys(errors).length > 0) {
      throw new ValidationError(
        Object.fromEntries(Object.entries(errors).map(([id, message]) => [`answers.${id}`, message])),
      );
    }
    await insertSurveyResponse(transaction.db, eventId, userId, values, context.clock.getCurrentTime());
  });
}
