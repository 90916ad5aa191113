import type {Answers, CustomField} from './api/customFields';

interface AnswerValidation {
  /** The valid answers to `fields`; blank answers and answers to other fields are omitted. */
  answers: Answers;
  /** Messages for the user, by field ID. */
  errors: Record<string, string>;
}

const REQUIRED_MESSAGES: Record<CustomField['type'], string> = {
  text: 'Please answer this question.',
  choice: 'Please choose one.',
  checkbox: 'Please check this box to continue.',
};

function isValidAnswer(field: CustomField, answer: string | boolean): boolean {
  if (typeof answer === 'boolean') {
    return field.type === 'checkbox';
  }
  return field.type === 'text' || (field.type === 'choice' && field.options.includes(answer));
}

function validateAnswers(fields: readonly CustomField[], input: Partial<Answers> = {}): AnswerValidation {
  const validation: AnswerValidation = {answers: {}, errors: {}};
  for (const field of fields) {
    const value = input[field.id] ?? '';
    const answer = typeof value === 'string' ? value.trim() : value;
    if (field.required && !answer) {
      validation.errors[field.id] = REQUIRED_MESSAGES[field.type];
    } else if (answer !== '' && !isValidAnswer(field, answer)) {
      validation.errors[field.id] = 'Please choose one of the offered answers.';
    } else if (answer !== '') {
      validation.answers[field.id] = answer;
    }
  }
  return validation;
}

/** Validates an order's answers; `errors` is keyed by request path, such as `ticketAnswers.1.<field ID>`. */
export function validateOrderAnswers(
  fields: readonly CustomField[],
  input: {qty: number; answers?: Partial<Answers>; ticketAnswers?: Partial<Answers>[]},
): {answers: Answers; ticketAnswers: Answers[]; errors: Record<string, string>} {
  const errors: Record<string, string> = {};
  const validateScope = (scope: CustomField['scope'], path: string, scopeInput?: Partial<Answers>) => {
    const validation = validateAnswers(
      fields.filter(field => field.scope === scope),
      scopeInput,
    );
    Object.entries(validation.errors).forEach(
      ([fieldId, message]) => (errors[`${path}.${fieldId}`] = message),
    );
    return validation.answers;
  };
  const ticketAnswers = Array.from({length: input.qty}, (_, index) =>
    validateScope('ticket', `ticketAnswers.${index}`, input.ticketAnswers?.[index]),
  );
  return {ticketAnswers, answers: validateScope('order', 'answers', input.answers), errors};
}

export function formatAnswer(answer: string | boolean | undefined): string {
  if (typeof answer === 'boolean') {
    return answer ? 'Yes' : 'No';
  }
  return answer ?? '';
}
