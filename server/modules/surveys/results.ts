import type {AnswerTotal, QuestionResult, SurveyQuestion, SurveyResults} from '../../../domain/api/surveys';
import {sumBy} from '../../../domain/collections';
import {completeAnswerTotals, listAnswerValues} from '../../../domain/surveys';
import {buildCursorPage} from '../../db/pagination';
import type {Database} from '../../db/query';
import {countResponses, getSurveyDefinition, listAnswerTotals, listComments} from './queries';

const PREVIEW_COMMENT_COUNT = 3;
const COMMENT_PAGE_SIZE = 50;

async function buildQuestionResult(
  db: Database,
  eventId: string,
  question: SurveyQuestion,
  totals: readonly AnswerTotal[],
): Promise<QuestionResult> {
  const {id, label, type} = question;
  const answerCount = sumBy(totals, total => total.count);
  return {
    id,
    label,
    type,
    answerCount,
    averageRating:
      type === 'rating' && answerCount > 0
        ? sumBy(totals, total => Number(total.label) * total.count) / answerCount
        : null,
    totals: type === 'text' ? [] : completeAnswerTotals(listAnswerValues(question), totals),
    comments:
      type === 'text' && answerCount > 0 ? await listComments(db, eventId, id, PREVIEW_COMMENT_COUNT) : [],
  };
}

export async function getSurveyResults(db: Database, eventId: string): Promise<SurveyResults> {
  const definition = await getSurveyDefinition(db, eventId);
  const textQuestionIds = definition.questions.flatMap(({id, type}) => (type === 'text' ? id : []));
  const totals = await listAnswerTotals(db, eventId, textQuestionIds);
  const questions: QuestionResult[] = [];
  for (const question of definition.questions) {
    const questionTotals = totals.filter(total => total.questionId === question.id);
    questions.push(await buildQuestionResult(db, eventId, question, questionTotals));
  }
  return {...(await countResponses(db, eventId)), questions};
}

export async function listCommentPage(db: Database, eventId: string, questionId: string, cursor?: string) {
  const comments = await listComments(db, eventId, questionId, COMMENT_PAGE_SIZE + 1, cursor);
  return buildCursorPage(comments, COMMENT_PAGE_SIZE, 'id');
}
