import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {useState, type ReactNode} from 'react';
import {StyleSheet, TextInput, View, type TextInputProps} from 'react-native';
import {MAX_SEARCH_LENGTH} from '../../../domain/limits';
import {colors, typography} from '../../constants/theme';
import {IconButton} from '../Button';
import {Icon, type IconComponent} from '../Icon';
import {controlStyles, FieldFrame, type FieldProps} from './FieldFrame';

export interface TextFieldProps
  extends FieldProps<string>, Omit<TextInputProps, 'value' | 'onChange' | 'style' | 'onFocus' | 'onBlur'> {
  icon?: IconComponent;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  /** Gives a multiline field room for several paragraphs. */
  isTall?: boolean;
}

export function TextField({
  label,
  value,
  onChange,
  error,
  hint,
  isOptional,
  icon,
  leading,
  trailing,
  isLabelHidden,
  isTall,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame label={isLabelHidden ? undefined : label} error={error} hint={hint} isOptional={isOptional}>
      <View
        style={[
          controlStyles.control,
          isFocused && controlStyles.focused,
          Boolean(error) && controlStyles.invalid,
        ]}>
        {icon ? <Icon icon={icon} color={value ? 'textAccent' : 'textMuted'} /> : leading}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textMuted}
          {...inputProps}
          value={value ?? ''}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, inputProps.multiline && styles.multiline, isTall && styles.tall]}
        />
        {trailing}
      </View>
    </FieldFrame>
  );
}

export const EMAIL_INPUT_PROPS = {
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;
export const NAME_INPUT_PROPS = {
  autoComplete: 'name',
  autoCapitalize: 'words',
  autoCorrect: false,
  maxLength: 100,
} as const;

/** Another person's address, so autofill is off. An empty field yields null. */
export function OptionalEmailField({
  onChange,
  ...props
}: Omit<TextFieldProps, 'onChange'> & {onChange(email: string | null): void}) {
  return (
    <TextField
      {...EMAIL_INPUT_PROPS}
      isOptional
      autoComplete="off"
      {...props}
      onChange={text => onChange(text.trim() || null)}
    />
  );
}

export function SearchField(props: TextFieldProps) {
  const clearButton = (
    <View style={styles.clearButton}>
      <IconButton icon={X} label="Clear search" variant="mutedText" onPress={() => props.onChange('')} />
    </View>
  );
  return (
    <TextField
      isLabelHidden
      icon={Search}
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={MAX_SEARCH_LENGTH}
      trailing={props.value ? clearButton : null}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: 14,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: {minHeight: 120, textAlignVertical: 'top'},
  tall: {minHeight: 240},
  clearButton: {marginRight: -10},
});
