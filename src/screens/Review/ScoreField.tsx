import {StyleSheet} from 'react-native';
import {colors} from '../../../domain/brand/colors';
import {AppText} from '../../components/AppText';
import {FieldFrame, type FieldProps} from '../../components/form/FieldFrame';
import {IntegerField} from '../../components/form/NumberFields';
import {Row} from '../../components/Layout';
import {Touchable} from '../../components/Touchable';
import {radii, sizes, spacing} from '../../constants/theme';

const MAX_BUTTON_SCORE = 10;

export function ScoreField({maxScore, ...props}: FieldProps<number | null> & {maxScore: number}) {
  const {label, value, error, onChange} = props;
  if (maxScore > MAX_BUTTON_SCORE) {
    return (
      <IntegerField
        {...props}
        hint={(value ?? 0) > maxScore ? `Counts as ${maxScore}, the maximum.` : undefined}
        trailing={<AppText color="textMuted">of {maxScore}</AppText>}
      />
    );
  }
  return (
    <FieldFrame label={label} error={error}>
      <Row role="radiogroup" aria-label={label} gap="none" style={styles.scale} wrap>
        {Array.from({length: maxScore + 1}, (_, score) => (
          <Touchable
            key={score}
            role="radio"
            aria-checked={score === value}
            onPress={() => onChange(score)}
            style={[styles.score, score === value && styles.selected]}>
            <AppText variant={score === value ? 'bodyBold' : 'body'}>{score}</AppText>
          </Touchable>
        ))}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  scale: {padding: spacing.xxs, borderRadius: radii.card, backgroundColor: colors.surfaceMuted},
  score: {
    width: '16.66%',
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  selected: {backgroundColor: colors.primary},
});
