import {z} from 'zod';
import {AUTHENTICATED_ACCESS, requireOrganizer} from './access';
import {baseVersionSchema} from './editing';
import {eventSummarySchema} from './events';
import {createListSchema, createRequiredTextSchema, createTextSchema, idSchema} from './primitives';
import {defineRoute} from './route';
import {ticketStatusSchema} from './tickets';

export const MAX_SURVEY_QUESTIONS = 20;
const MAX_SURVEY_OPTIONS = 10;
export const MAX_COMMENT_LENGTH = 2000;

const questionTypeSchema = z.enum(['rating', 'choice', 'text'], 'Choose a type of answer.');

const surveyQuestionSchema = z.object({
  id: idSchema,
  label: z.string(),
  type: questionTypeSchema,
  required: z.boolean(),
  options: z.array(z.string()),
});
export type SurveyQuestion = z.infer<typeof surveyQuestionSchema>;

export const surveyQuestionInputSchema = z
  .object({
    /** Without it, a question keeps the ID of an existing one with the same label and type. */
    id: idSchema.optional(),
    label: createRequiredTextSchema(200, 'Enter the question.'),
    type: questionTypeSchema,
    required: z.boolean().default(false),
    options: z
      .array(createTextSchema(100))
      .max(MAX_SURVEY_OPTIONS, `Use at most ${MAX_SURVEY_OPTIONS} choices.`)
      .default(['Yes', 'No']),
  })
  .overwrite(question => ({
    ...question,
    options: question.type === 'choice' ? question.options.filter(Boolean) : [],
  }))
  .refine(({type, options}) => type !== 'choice' || options.length >= 2, {
    path: ['options'],
    error: 'Give at least two choices, one on each line.',
  })
  .refine(({options}) => new Set(options).size === options.length, {
    path: ['options'],
    error: 'Make each choice different.',
  });
export type SurveyQuestionInput = z.infer<typeof surveyQuestionInputSchema>;

export const surveyInputSchema = z.object({
  questions: z
    .array(surveyQuestionInputSchema)
    .min(1, 'Keep at least one question.')
    .max(MAX_SURVEY_QUESTIONS, `Use at most ${MAX_SURVEY_QUESTIONS} questions.`),
  /** Printed on certificates. Omit it to keep the current value; null removes it. */
  creditHours: z
    .number('Enter a number, such as 6 or 1.5.')
    .min(0.01, 'Enter more than 0, or leave it empty.')
    .max(999, 'Enter 999 or less.')
    .multipleOf(0.01, 'Use at most two decimals.')
    .nullish(),
  version: baseVersionSchema,
});
export type SurveyInput = z.infer<typeof surveyInputSchema>;

const surveySchema = z.object({
  event: eventSummarySchema,
  questions: z.array(surveyQuestionSchema),
  creditHours: z.number().nullable(),
  version: z.int(),
  isOpen: z.boolean(),
  /** Questions that cannot be removed or change type. Empty unless the caller organizes the event. */
  answeredQuestionIds: z.array(idSchema),
  viewerHasResponded: z.boolean(),
  /** The caller's tickets that are not void. */
  viewerTickets: z.array(z.object({id: idSchema, holderName: z.string(), status: ticketStatusSchema})),
});
export type Survey = z.infer<typeof surveySchema>;

/** By question ID: a rating from 1 to 5, the text of a choice, or a comment. */
const surveyAnswersSchema = z.record(
  z.string().max(64),
  z.union([createTextSchema(MAX_COMMENT_LENGTH), z.number()]).nullable(),
);
export type SurveyAnswers = z.infer<typeof surveyAnswersSchema>;

export const answerTotalSchema = z.object({label: z.string(), count: z.int()});
export type AnswerTotal = z.infer<typeof answerTotalSchema>;

const surveyCommentSchema = z.object({id: idSchema, text: z.string()});
export type SurveyComment = z.infer<typeof surveyCommentSchema>;

const questionResultSchema = surveyQuestionSchema.pick({id: true, label: true, type: true}).extend({
  answerCount: z.int(),
  averageRating: z.number().nullable(),
  /** For a rating, from 5 down to 1. */
  totals: z.array(answerTotalSchema),
  /** The first few, in an order unrelated to when they were written. */
  comments: z.array(surveyCommentSchema),
});
export type QuestionResult = z.infer<typeof questionResultSchema>;

export const surveyResultsSchema = z.object({
  /** Ticket holders with an account, and anyone else who has responded. */
  eligibleCount: z.int(),
  responseCount: z.int(),
  questions: z.array(questionResultSchema),
});
export type SurveyResults = z.infer<typeof surveyResultsSchema>;

export const surveyRoutes = {
  getSurvey: defineRoute({
    method: 'get',
    path: '/events/:id/survey',
    summary: 'Get the survey of an event that the caller holds a ticket for or organizes',
    access: AUTHENTICATED_ACCESS,
    response: surveySchema,
  }),
  saveSurvey: defineRoute({
    method: 'put',
    path: '/events/:id/survey',
    summary: 'Replace the survey’s questions and set the certificate’s credit hours',
    access: requireOrganizer('event'),
    body: surveyInputSchema,
    response: surveySchema,
  }),
  submitSurveyResponse: defineRoute({
    method: 'post',
    path: '/events/:id/survey/responses',
    summary: 'Submit a ticket holder’s only response, after the event has ended',
    access: AUTHENTICATED_ACCESS,
    body: z.object({answers: surveyAnswersSchema}),
    response: surveySchema,
    idempotent: true,
  }),
  listSurveyComments: defineRoute({
    method: 'get',
    path: '/events/:id/survey/questions/:questionId/comments',
    summary: 'List the anonymous answers to a question',
    access: requireOrganizer('event'),
    query: z.object({cursor: idSchema.optional()}),
    response: createListSchema(surveyCommentSchema),
  }),
};
