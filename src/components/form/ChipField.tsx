import {FilterChip} from '../Chip';
import {Row} from '../Layout';
import {FieldFrame, type FieldProps} from './FieldFrame';

/** Chooses one of a few short options. */
export function ChipField<Value extends string>({
  optionLabels,
  value,
  onChange,
  ...frameProps
}: FieldProps<NoInfer<Value>> & {optionLabels: Record<Value, string>}) {
  return (
    <FieldFrame {...frameProps}>
      <Row wrap gap="xs" role="radiogroup" aria-label={frameProps.label}>
        {(Object.keys(optionLabels) as Value[]).map(option => (
          <FilterChip
            key={option}
            label={optionLabels[option]}
            isSelected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}
