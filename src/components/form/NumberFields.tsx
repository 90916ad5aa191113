import {useState} from 'react';
import {CURRENCIES, type Currency} from '../../../domain/currencies';
import {convertToMajorUnits, getCurrencySymbol, parseMoney} from '../../../domain/money';
import {AppText} from '../AppText';
import type {FieldProps} from './FieldFrame';
import {TextField, type TextFieldProps} from './TextField';

/** The value is null while the field is empty, and NaN while its text is not a number, which schemas reject. */
type NumericFieldProps = FieldProps<number | null> & Omit<TextFieldProps, 'value' | 'onChange'>;

interface NumberCodec {
  parseText(text: string): number | null;
  formatValue(value: number): string;
}

const DECIMAL_SEPARATOR = (1.5).toLocaleString().includes(',') ? ',' : '.';

function ParsedNumberField({
  value = null,
  onChange,
  parseText,
  formatValue,
  ...props
}: NumericFieldProps & NumberCodec) {
  const [typedText, setTypedText] = useState('');
  const convertText = (text: string) => (text.trim() === '' ? null : (parseText(text) ?? NaN));
  const formattedValue = value === null || Number.isNaN(value) ? '' : formatValue(value);
  const changeText = (text: string) => {
    setTypedText(text);
    onChange(convertText(text));
  };
  return (
    <TextField
      {...props}
      value={Object.is(convertText(typedText), value) ? typedText : formattedValue}
      onChange={changeText}
    />
  );
}

function parseInteger(text: string): number | null {
  return /^(\d+|\d{1,3}([ ,.]\d{3})+)$/.test(text.trim()) ? Number(text.replace(/\D/g, '')) : null;
}

export function IntegerField(props: NumericFieldProps) {
  return <ParsedNumberField inputMode="numeric" {...props} parseText={parseInteger} formatValue={String} />;
}

export function DecimalField(props: NumericFieldProps) {
  return (
    <ParsedNumberField
      inputMode="decimal"
      {...props}
      parseText={text => (/^\d*[.,]?\d{0,2}$/.test(text.trim()) ? Number(text.replace(',', '.')) : null)}
      formatValue={value => String(value).replace('.', DECIMAL_SEPARATOR)}
    />
  );
}

/** The user types major units, such as "20" or "20.00"; the value is in minor units. */
export function MoneyField({currency, ...props}: NumericFieldProps & {currency: Currency}) {
  return (
    <ParsedNumberField
      inputMode="decimal"
      leading={<AppText color="textMuted">{getCurrencySymbol(currency)}</AppText>}
      {...props}
      parseText={text => parseMoney(text, currency, DECIMAL_SEPARATOR)}
      formatValue={amountCents =>
        convertToMajorUnits(amountCents, currency)
          .toFixed(CURRENCIES[currency].exponent)
          .replace('.', DECIMAL_SEPARATOR)
      }
    />
  );
}
