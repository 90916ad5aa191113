import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import {StyleSheet} from 'react-native';
import {AppText} from '../AppText';
import {IconButton} from '../Button';
import {Icon, type IconComponent} from '../Icon';
import {Row} from '../Layout';
import {Touchable} from '../Touchable';
import {controlStyles, FieldFrame, type FieldProps} from './FieldFrame';

export interface PickerAppearance {
  placeholder?: string;
  icon?: IconComponent;
  disabled?: boolean;
}

interface PickerControlProps extends Omit<FieldProps<never>, 'value' | 'onChange'>, PickerAppearance {
  valueText: string | undefined;
  /** False gives a long value the chevron's width. */
  hasChevron?: boolean;
  onOpen(): void;
  onClear?(): void;
}

/** The closed state of a field whose value is chosen in a sheet or a system picker. */
export function PickerControl({
  valueText,
  placeholder = 'Choose',
  icon,
  disabled,
  hasChevron = true,
  onOpen,
  onClear,
  ...frameProps
}: PickerControlProps) {
  return (
    <FieldFrame {...frameProps}>
      <Row gap="xs">
        <Touchable
          aria-label={`${frameProps.label}: ${valueText ?? placeholder}`}
          disabled={disabled}
          onPress={onOpen}
          style={[controlStyles.control, styles.control, Boolean(frameProps.error) && controlStyles.invalid]}>
          {icon && <Icon icon={icon} color="textAccent" />}
          <AppText color={valueText ? 'text' : 'textMuted'} grow>
            {valueText ?? placeholder}
          </AppText>
          {hasChevron && <Icon icon={ChevronDown} color="textMuted" />}
        </Touchable>
        {onClear && valueText ? (
          <IconButton icon={X} label={`Clear ${frameProps.label}`} onPress={onClear} />
        ) : null}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({control: {flex: 1}});
