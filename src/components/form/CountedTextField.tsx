import {formatCount, formatNumber} from '../../../domain/text';
import {TextField, type TextFieldProps} from './TextField';

/** A multiline field with a character counter. Text past `limit` is kept, so that a paste loses nothing. */
export function CountedTextField({limit, ...props}: TextFieldProps & {limit: number}) {
  const length = props.value?.trim().length ?? 0;
  const counter = `${formatNumber(length)} of ${formatCount(limit, 'character')}`;
  const error = length > limit ? `${counter}. Shorten it by ${formatNumber(length - limit)}.` : props.error;
  return <TextField multiline {...props} hint={counter} error={error} />;
}
