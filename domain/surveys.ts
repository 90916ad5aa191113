import type {EventSummary} from './api/events';
import type {AnswerTotal, SurveyAnswers, SurveyQuestion} from './api/surveys';
import {hasEventEnded} from './availability';

export const RATING_LABELS = ['Poor', 'Fair', 'Good', 'Very good', 'Excellent'];
export const RATINGS = RATING_LABELS.map((_, index) => index + 1);

/** Stored answers refer to these IDs, so a question whose meaning changes needs a new one. */
export const DEFAULT_SURVEY_QUESTIONS: SurveyQuestion[] = [
  {
    id: '5d0c1a52-7c1e-4b0a-9a01-000000000001',
    label: 'How would you rate the event overall?',
    type: 'rating',
    required: true,
    options: [],
  },
  {
    id: '5d0c1a52-7c1e-4b0a-9a01-000000000002',
    label: 'Would you come again?',
    type: 'choice',
    required: false,
    options: ['Yes', 'Maybe', 'No'],
  },
  {
    id: '5d0c1a52-7c1e-4b0a-9a01-000000000003',
    label: 'What did you enjoy most?',
    type: 'text',
    required: false,
    options: [],
  },
  {
    id: '5d0c1a52-7c1e-4b0a-9a01-000000000004',
    label: 'What could we do better?',
    type: 'text',
    required: false,
    options: [],
  },
];

export function isSurveyOpen(event: Pick<EventSummary, 'status' | 'endsAt'>, currentTimeMs: number): boolean {
  return event.status === 'published' && hasEventEnded(event, currentTimeMs);
}

const ANSWER_ERROR_MESSAGES = {
  rating: `Choose a rating from 1 to ${RATINGS.length}.`,
  choice: 'Choose one of the answers.',
  text: 'Write an answer.',
};

/** The values that a rating or choice accepts, in the order of the results. */
export function listAnswerValues({type, options}: SurveyQuestion): string[] {
  return type === 'rating' ? RATINGS.map(String).reverse() : options;
}

/** Returns the valid answers as text and the messages for the others, both by question ID. */
export function validateSurveyAnswers(questions: readonly SurveyQuestion[], input: SurveyAnswers) {
  const values: Record<string, string> = {};
  const errors: Record<string, string> = {};
  for (const question of questions) {
    const value = String(input[question.id] ?? '').trim();
    if (question.type === 'text' ? value !== '' : listAnswerValues(question).includes(value)) {
      values[question.id] = value;
    } else if (value !== '' || question.required) {
      errors[question.id] = ANSWER_ERROR_MESSAGES[question.type];
    }
  }
  return {values, errors};
}

/** One total for each of `options`, then one for each answer that is no longer offered. */
export function completeAnswerTotals(
  options: readonly string[],
  totals: readonly AnswerTotal[],
): AnswerTotal[] {
  const countsByLabel = new Map(options.map(option => [option, 0]));
  totals.forEach(({label, count}) => countsByLabel.set(label, count));
  return Array.from(countsByLabel, ([label, count]) => ({label, count}));
}
