import {MAX_COMMENT_LENGTH, type SurveyAnswers, type SurveyQuestion} from '../../../domain/api/surveys';
import {RadioField} from '../../components/form/ChoiceFields';
import type {FieldProps} from '../../components/form/FieldFrame';
import {TextField} from '../../components/form/TextField';
import {RatingField} from './RatingField';

interface SurveyQuestionFieldProps extends Pick<
  FieldProps<SurveyAnswers[string]>,
  'value' | 'onChange' | 'error'
> {
  question: SurveyQuestion;
}

export function SurveyQuestionField({
  question: {label, type, required, options},
  value,
  onChange,
  error,
}: SurveyQuestionFieldProps) {
  const frameProps = {label, error, isOptional: !required};
  const toggleValue = (newValue: string | number) =>
    onChange(newValue === value && !required ? null : newValue);
  if (type === 'rating') {
    return <RatingField {...frameProps} value={Number(value ?? 0)} onChange={toggleValue} />;
  }
  const text = String(value ?? '');
  return type === 'choice' ? (
    <RadioField
      {...frameProps}
      options={options.map(option => ({value: option, label: option}))}
      value={text}
      onChange={toggleValue}
    />
  ) : (
    <TextField {...frameProps} multiline maxLength={MAX_COMMENT_LENGTH} value={text} onChange={onChange} />
  );
}
