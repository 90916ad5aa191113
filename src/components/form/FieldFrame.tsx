import {useContext, useEffect, useRef, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radii, sizes, spacing} from '../../constants/theme';
import {AppText} from '../AppText';
import {ScrollToFieldContext} from './FormScrollView';

/** What every field takes. `FormField` supplies `value`, `onChange` and `error` from a form. */
export interface FieldProps<Value> {
  label: string;
  value: Value | null | undefined;
  onChange(value: Value): void;
  error?: string;
  hint?: string;
  isOptional?: boolean;
}

interface FieldFrameProps extends Partial<
  Pick<FieldProps<never>, 'label' | 'error' | 'hint' | 'isOptional'>
> {
  children: ReactNode;
}

/** The label above a control and its error or hint below. Scrolls into view when an error appears. */
export function FieldFrame({label, error, hint, isOptional, children}: FieldFrameProps) {
  const frameRef = useRef<View>(null);
  const scrollToField = useContext(ScrollToFieldContext);
  const hasError = Boolean(error);
  useEffect(() => {
    if (hasError && frameRef.current) {
      scrollToField?.(frameRef.current);
    }
  }, [hasError, scrollToField]);

  return (
    <View ref={frameRef} collapsable={false} style={styles.frame}>
      {label ? (
        <AppText variant="label">
          {label}
          {isOptional && (
            <AppText variant="detail" color="textMuted">
              {' (optional)'}
            </AppText>
          )}
        </AppText>
      ) : null}
      {children}
      {error || hint ? (
        <AppText role={error ? 'alert' : undefined} variant="detail" color={error ? 'danger' : 'textMuted'}>
          {error || hint}
        </AppText>
      ) : null}
    </View>
  );
}

export const controlStyles = StyleSheet.create({
  control: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.field,
    backgroundColor: colors.background,
  },
  focused: {borderColor: colors.text},
  invalid: {borderColor: colors.danger},
});

const styles = StyleSheet.create({frame: {gap: 6}});
