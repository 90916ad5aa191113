import {countries} from 'countries-list';
import {
  getCountryCallingCode,
  isSupportedCountry,
  parsePhoneNumberFromString,
  type CountryCode,
} from 'libphonenumber-js/min';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {sizes, spacing} from '../../constants/theme';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {Touchable} from '../Touchable';
import type {ChoiceOption} from './ChoiceFields';
import type {FieldProps} from './FieldFrame';
import {OptionSheet} from './SelectField';
import {TextField} from './TextField';

function listCountryOptions(): ChoiceOption<CountryCode>[] {
  return Object.entries(countries)
    .flatMap(([code, {name}]) =>
      isSupportedCountry(code) ? {value: code, label: `${name} (+${getCountryCallingCode(code)})`} : [],
    )
    .sort((left, right) => (left.label < right.label ? -1 : 1));
}

/** The value is in international format, or null when empty. A number typed with "+" sets the country. */
export function PhoneField({value, onChange, ...fieldProps}: FieldProps<string | null>) {
  const [isCountrySheetOpen, setIsCountrySheetOpen] = useState(false);
  const [input, setInput] = useState(() => {
    const phoneNumber = parsePhoneNumberFromString(value ?? '');
    return {country: phoneNumber?.country ?? 'US', text: phoneNumber?.formatNational() ?? value ?? ''};
  });

  const changeInput = (country: CountryCode, text: string) => {
    const phoneNumber = parsePhoneNumberFromString(text, country);
    setInput({country: (text.includes('+') && phoneNumber?.country) || country, text});
    onChange(phoneNumber?.number ?? (text.trim() || null));
  };

  const callingCode = `+${getCountryCallingCode(input.country)}`;
  return (
    <>
      <TextField
        {...fieldProps}
        inputMode="tel"
        autoComplete="tel"
        value={input.text}
        onChange={text => changeInput(input.country, text)}
        leading={
          !input.text.includes('+') && (
            <Touchable
              aria-label={`Country code: ${callingCode}`}
              onPress={() => setIsCountrySheetOpen(true)}
              style={styles.country}>
              <AppText variant="bodyMedium">{callingCode}</AppText>
              <Icon icon={ChevronDown} size={16} color="textMuted" />
            </Touchable>
          )
        }
      />
      {isCountrySheetOpen && (
        <OptionSheet
          title="Country code"
          options={listCountryOptions()}
          value={input.country}
          onChange={country => changeInput(country, input.text)}
          onClose={() => setIsCountrySheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  country: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
  },
});
