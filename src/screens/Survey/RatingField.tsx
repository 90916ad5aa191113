import Star from 'lucide-react-native/icons/star';
import {StyleSheet} from 'react-native';
import {RATING_LABELS} from '../../../domain/surveys';
import {formatCount} from '../../../domain/text';
import {AppText} from '../../components/AppText';
import {FieldFrame, type FieldProps} from '../../components/form/FieldFrame';
import {Row} from '../../components/Layout';
import {Touchable} from '../../components/Touchable';
import {colors, sizes} from '../../constants/theme';

export function RatingField({value, onChange, ...frameProps}: FieldProps<number>) {
  const selectedRating = value ?? 0;
  return (
    <FieldFrame {...frameProps}>
      <Row wrap gap="xs">
        <Row role="radiogroup" aria-label={frameProps.label} gap="none">
          {RATING_LABELS.map((label, index) => (
            <Touchable
              key={label}
              role="radio"
              aria-label={`${formatCount(index + 1, 'star')}, ${label}`}
              aria-checked={index + 1 === selectedRating}
              onPress={() => onChange(index + 1)}
              style={styles.star}>
              <Star
                size={34}
                strokeWidth={1.25}
                color={index < selectedRating ? colors.textAccent : colors.textMuted}
                fill={index < selectedRating ? colors.primary : colors.background}
              />
            </Touchable>
          ))}
        </Row>
        {selectedRating > 0 && (
          <AppText variant="labelBold" color="textAccent">
            {RATING_LABELS[selectedRating - 1]}
          </AppText>
        )}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  star: {width: sizes.touchTarget, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center'},
});
