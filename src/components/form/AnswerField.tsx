import {MAX_ANSWER_LENGTH, type CustomField} from '../../../domain/api/customFields';
import {CheckboxField, RadioField} from './ChoiceFields';
import type {FieldProps} from './FieldFrame';
import {SelectField} from './SelectField';
import {TextField} from './TextField';

const MAX_INLINE_OPTIONS = 5;

interface AnswerFieldProps extends Pick<FieldProps<string | boolean>, 'value' | 'onChange' | 'error'> {
  customField: Pick<CustomField, 'label' | 'type' | 'required' | 'options'>;
}

/** The input for one of an organizer's registration questions. */
export function AnswerField({
  customField: {label, type, required, options},
  value,
  onChange,
  error,
}: AnswerFieldProps) {
  if (type === 'checkbox') {
    return (
      <CheckboxField
        label={label}
        hint={required ? 'Required' : undefined}
        value={value === true}
        onChange={onChange}
        error={error}
      />
    );
  }
  const fieldProps = {label, error, isOptional: !required, value: typeof value === 'string' ? value : ''};
  if (type === 'text') {
    return <TextField {...fieldProps} maxLength={MAX_ANSWER_LENGTH} onChange={onChange} />;
  }
  const ChoiceField = options.length > MAX_INLINE_OPTIONS ? SelectField<string> : RadioField<string>;
  return (
    <ChoiceField
      {...fieldProps}
      options={options.map(option => ({value: option, label: option}))}
      onChange={option => onChange(option === value && !required ? '' : option)}
    />
  );
}
