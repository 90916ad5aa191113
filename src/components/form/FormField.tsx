import type {ReactNode} from 'react';
import {
  useController,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';

interface FormFieldProps<Values extends FieldValues, Name extends FieldPath<Values>, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  name: Name;
  children(field: {
    value: FieldPathValue<Values, Name>;
    onChange(value: FieldPathValue<Values, Name> | null): void;
    error?: string;
  }): ReactNode;
}

/** Binds a field to a form: `children` receives the props to spread on a `TextField` or any other field. */
export function FormField<Values extends FieldValues, Name extends FieldPath<Values>, Output>({
  form,
  name,
  children,
}: FormFieldProps<Values, Name, Output>) {
  const {field, fieldState} = useController({control: form.control, name});
  return children({value: field.value, onChange: field.onChange, error: fieldState.error?.message});
}
