import type {FieldError, Merge} from 'react-hook-form';
import type {FieldProps} from './FieldFrame';
import {TextField} from './TextField';

interface ChoiceListFieldProps extends Omit<FieldProps<string[]>, 'label'> {
  /** The form's errors for the single choices. */
  itemErrors?: Merge<FieldError, (FieldError | undefined)[]>;
}

/** Edits a question's choices as lines of text. The value includes blank lines, which the schema drops. */
export function ChoiceListField({value, onChange, error, itemErrors}: ChoiceListFieldProps) {
  return (
    <TextField
      multiline
      label="Choices"
      hint="One on each line."
      error={error ?? itemErrors?.find?.(Boolean)?.message}
      value={value?.join('\n')}
      onChange={text => onChange(text.split('\n'))}
    />
  );
}
