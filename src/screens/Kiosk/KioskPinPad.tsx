import Delete from 'lucide-react-native/icons/delete';
import LockOpen from 'lucide-react-native/icons/lock-open';
import {useState} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {MAX_STAFF_PIN_LENGTH, staffPinSchema} from '../../../domain/staffPin';
import {formatCount} from '../../../domain/text';
import {formatCountdown} from '../../../domain/time';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {Column, Row} from '../../components/Layout';
import {Touchable} from '../../components/Touchable';
import {colors, radii, sizes, spacing} from '../../constants/theme';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {exitKiosk, getRemainingPinDelayMs} from '../../store/kioskThunks';

const KEY_WIDTH = 80;
const PAD_WIDTH = 3 * KEY_WIDTH + 2 * spacing.sm;
const MIN_FULL_SIZE_WINDOW_HEIGHT = 400;

export function KioskPinPad({onActivity, onExit}: {onActivity(): void; onExit(): void}) {
  const dispatch = useAppDispatch();
  const keyStyle = [
    styles.key,
    useWindowDimensions().height < MIN_FULL_SIZE_WINDOW_HEIGHT && styles.compactKey,
  ];
  const [pin, setPin] = useState('');
  const [wasRejected, setWasRejected] = useState(false);
  // Renders each second for the countdown.
  useCurrentTime(1000);
  const delayMs = getRemainingPinDelayMs(useAppSelector(state => state.kiosk));

  const changePin = (newPin: string) => {
    onActivity();
    setWasRejected(false);
    setPin(newPin.slice(0, MAX_STAFF_PIN_LENGTH));
  };
  const submission = useAsyncAction(async () => {
    changePin('');
    if (await dispatch(exitKiosk(pin))) {
      onExit();
    } else {
      setWasRejected(true);
    }
  });

  const errorMessage =
    delayMs > 0
      ? `Too many wrong tries. Try again in ${formatCountdown(delayMs + 999)}.`
      : wasRejected && 'Wrong PIN';
  const renderDigit = (digit: string) => (
    <Touchable
      key={digit}
      disabled={delayMs > 0 || submission.isRunning}
      onPress={() => changePin(pin + digit)}
      style={keyStyle}>
      <AppText variant="headline" maxFontSizeMultiplier={1.5}>
        {digit}
      </AppText>
    </Touchable>
  );

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Row wrap justify="center" gap="lg">
        <Column align="center" gap="xs" style={styles.column}>
          <AppText role="heading" variant="headline">
            Staff PIN
          </AppText>
          <Row role="img" aria-label={`${formatCount(pin.length, 'digit')} entered`} style={styles.dots}>
            {Array.from({length: Math.max(4, pin.length)}, (_, index) => (
              <View key={index} style={[styles.dot, index < pin.length && styles.filledDot]} />
            ))}
          </Row>
          <AppText
            aria-live="polite"
            variant="label"
            color={errorMessage ? 'danger' : 'textMuted'}
            align="center"
            style={styles.hint}>
            {errorMessage || 'Forgot it? An admin can reset it under Team on their own phone.'}
          </AppText>
        </Column>
        <Row wrap style={styles.column}>
          {[...'123456789'].map(renderDigit)}
          <Touchable aria-label="Delete digit" onPress={() => changePin(pin.slice(0, -1))} style={keyStyle}>
            <Icon icon={Delete} size={24} />
          </Touchable>
          {renderDigit('0')}
          <Touchable
            aria-label="Unlock"
            disabled={!staffPinSchema.safeParse(pin).success}
            onPress={submission.run}
            style={[keyStyle, styles.submitKey]}>
            <Icon icon={LockOpen} size={24} />
          </Touchable>
        </Row>
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, justifyContent: 'center', padding: spacing.xs},
  column: {width: PAD_WIDTH + 1},
  dots: {paddingVertical: spacing.xs},
  dot: {width: 16, height: 16, borderWidth: 1.5, borderColor: colors.text, borderRadius: radii.round},
  filledDot: {backgroundColor: colors.text},
  hint: {minHeight: 40},
  key: {
    width: KEY_WIDTH,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.background,
  },
  compactKey: {height: sizes.touchTarget},
  submitKey: {backgroundColor: colors.primary},
});
