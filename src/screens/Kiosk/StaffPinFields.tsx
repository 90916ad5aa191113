import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {MAX_STAFF_PIN_LENGTH, staffPinFormSchema} from '../../../domain/staffPin';
import {FormField} from '../../components/form/FormField';
import {TextField} from '../../components/form/TextField';

export const PIN_INPUT_PROPS = {
  secureTextEntry: true,
  inputMode: 'numeric',
  autoComplete: 'off',
  maxLength: MAX_STAFF_PIN_LENGTH,
} as const;

export function useStaffPinForm() {
  return useForm({resolver: zodResolver(staffPinFormSchema), defaultValues: {pin: '', repeatedPin: ''}});
}

export function StaffPinFields({form}: {form: ReturnType<typeof useStaffPinForm>}) {
  return (
    <>
      <FormField form={form} name="pin">
        {field => <TextField {...field} {...PIN_INPUT_PROPS} label="New PIN" hint="4 to 6 digits" />}
      </FormField>
      <FormField form={form} name="repeatedPin">
        {field => <TextField {...field} {...PIN_INPUT_PROPS} label="Repeat PIN" />}
      </FormField>
    </>
  );
}
