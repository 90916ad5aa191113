import type {Answers, CustomField} from '../../../domain/api/customFields';
import {useServerConfig} from '../../api/serverConfig';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {AnswerField} from '../../components/form/AnswerField';
import {PhoneField} from '../../components/form/PhoneField';
import {NAME_INPUT_PROPS, TextField} from '../../components/form/TextField';
import type {RegistrationStepProps} from './useRegistrationDraft';

export function DetailsStep({
  event,
  draft,
  onChange,
  errors,
}: RegistrationStepProps & {errors: Record<string, string>}) {
  const {hasSms = true} = useServerConfig() ?? {};
  const renderAnswerFields = (
    scope: CustomField['scope'],
    path: string,
    answers: Answers,
    onAnswersChange: (answers: Answers) => void,
  ) =>
    event.customFields
      .filter(field => field.scope === scope)
      .map(field => (
        <AnswerField
          key={field.id}
          customField={field}
          value={answers[field.id]}
          error={errors[`${path}.${field.id}`]}
          onChange={answer => onAnswersChange({...answers, [field.id]: answer})}
        />
      ));

  return (
    <>
      {Array.from({length: draft.qty}, (_, index) => (
        <Card key={index}>
          {draft.qty > 1 && (
            <AppText variant="labelBold" color="textAccent">
              Ticket {index + 1} of {draft.qty}
            </AppText>
          )}
          <TextField
            {...NAME_INPUT_PROPS}
            label="Name on ticket"
            aria-label={`Name on ticket ${index + 1}`}
            value={draft.holderNames[index]}
            error={errors[`holderNames.${index}`]}
            onChange={name => onChange({holderNames: {...draft.holderNames, [index]: name}})}
          />
          {renderAnswerFields('ticket', `ticketAnswers.${index}`, draft.ticketAnswers[index] ?? {}, answers =>
            onChange({ticketAnswers: {...draft.ticketAnswers, [index]: answers}}),
          )}
        </Card>
      ))}
      {renderAnswerFields('order', 'answers', draft.answers, answers => onChange({answers}))}
      {hasSms && (
        <PhoneField
          isOptional
          label="Mobile number"
          hint="For texts from the organizer, such as a change of venue. Reply STOP to opt out."
          value={draft.phone}
          error={errors.phone}
          onChange={phone => onChange({phone})}
        />
      )}
    </>
  );
}
