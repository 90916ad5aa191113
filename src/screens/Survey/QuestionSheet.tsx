import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, useWatch} from 'react-hook-form';
import {surveyQuestionInputSchema, type SurveyQuestionInput} from '../../../domain/api/surveys';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {ChipField} from '../../components/form/ChipField';
import {SwitchField} from '../../components/form/ChoiceFields';
import {ChoiceListField} from '../../components/form/ChoiceListField';
import {FormField} from '../../components/form/FormField';
import {FormSheet} from '../../components/form/FormSheet';
import {TextField} from '../../components/form/TextField';

export const QUESTION_TYPE_LABELS = {rating: 'Rating', choice: 'Choice', text: 'Text'};
const NEW_QUESTION: SurveyQuestionInput = {label: '', type: 'rating', required: false, options: []};

interface QuestionSheetProps {
  /** Omitted for a new question. */
  question?: SurveyQuestionInput;
  hasAnswers: boolean;
  /** Receives null when the question is removed. */
  onChange(question: SurveyQuestionInput | null): void;
  onClose(): void;
}

export function QuestionSheet({question, hasAnswers, onChange, onClose}: QuestionSheetProps) {
  const form = useForm({
    resolver: zodResolver(surveyQuestionInputSchema),
    defaultValues: question ?? NEW_QUESTION,
  });
  const {isDirty, errors} = form.formState;
  const type = useWatch({control: form.control, name: 'type'});
  return (
    <FormSheet
      title={question ? 'Edit question' : 'New question'}
      isDirty={isDirty}
      onClose={onClose}
      footer={<Button label="Done" onPress={form.handleSubmit(onChange)} />}>
      {hasAnswers && (
        <Banner message="People have answered this question. You can fix its wording, but not remove it or change its type." />
      )}
      <FormField form={form} name="label">
        {field => <TextField {...field} label="Question" />}
      </FormField>
      {!hasAnswers && (
        <FormField form={form} name="type">
          {field => <ChipField {...field} label="Type of answer" optionLabels={QUESTION_TYPE_LABELS} />}
        </FormField>
      )}
      {type === 'choice' && (
        <FormField form={form} name="options">
          {field => <ChoiceListField {...field} itemErrors={errors.options} />}
        </FormField>
      )}
      <FormField form={form} name="required">
        {field => <SwitchField {...field} label="Required" />}
      </FormField>
      {question && !hasAnswers && (
        <Button variant="dangerText" label="Remove this question" onPress={() => onChange(null)} />
      )}
    </FormSheet>
  );
}
