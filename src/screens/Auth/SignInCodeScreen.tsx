import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import {useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import {OtpInput, type OtpInputRef} from 'react-native-otp-entry';
import {SIGN_IN_CODE_LENGTH} from '../../../domain/api/accounts';
import {formatCountdown} from '../../../domain/time';
import {accountApi} from '../../api/accounts';
import {Button} from '../../components/Button';
import {Row} from '../../components/Layout';
import {SubmitButton} from '../../components/SubmitButton';
import {showToast} from '../../components/toast';
import {colors, radii, spacing, typography} from '../../constants/theme';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import type {ScreenProps} from '../../navigation/types';
import {useServices} from '../../services/context';
import {AuthLayout} from './AuthLayout';
import {useEmailVerification} from './useEmailVerification';

const RESEND_DELAY_MS = 30_000;

export function SignInCodeScreen({navigation, route}: ScreenProps<'SignInCode'>) {
  const {email} = route.params;
  const {clipboard} = useServices();
  const inputRef = useRef<OtpInputRef>(null);
  const currentTimeMs = useCurrentTime(1000);
  const [code, setCode] = useState('');
  const [sentAtMs, setSentAtMs] = useState(currentTimeMs);
  const [requestEmailSignIn] = accountApi.useRequestEmailSignInMutation();
  const verification = useEmailVerification();

  /** Takes a code as typed or pasted, with any spaces or text around it. */
  const changeCode = (text: string) => {
    const digits = text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
    inputRef.current?.setValue(digits);
    setCode(digits);
    verification.clearError();
    if (digits.length === SIGN_IN_CODE_LENGTH && digits !== code) {
      verification.run({email, code: digits});
    }
  };

  const paste = useAsyncAction(async () => changeCode(await clipboard.readText()));
  const resend = useAsyncAction(async () => {
    await requestEmailSignIn({body: {email}}).unwrap();
    setSentAtMs(currentTimeMs);
    changeCode('');
    showToast('We sent a new email.');
  });
  const resendDelayMs = sentAtMs + RESEND_DELAY_MS - currentTimeMs;

  return (
    <AuthLayout
      title="Check your email"
      message={`We sent a link and a six-digit code to ${email}. Tap the link, or type the code here.`}
      onBack={navigation.goBack}>
      <OtpInput
        ref={inputRef}
        numberOfDigits={SIGN_IN_CODE_LENGTH}
        hideStick
        focusColor={colors.textAccent}
        textInputProps={{'aria-label': 'Sign-in code', maxLength: undefined, onChangeText: changeCode}}
        theme={{
          containerStyle: styles.digits,
          pinCodeContainerStyle: styles.digit,
          pinCodeTextStyle: styles.digitText,
        }}
      />
      <SubmitButton
        label="Sign in"
        disabled={code.length < SIGN_IN_CODE_LENGTH}
        action={{...verification, run: () => verification.run({email, code})}}
      />
      <Row justify="space-between" wrap>
        <Button isCompact variant="text" icon={ClipboardPaste} label="Paste code" onPress={paste.run} />
        <Button
          isCompact
          variant="text"
          label={resendDelayMs > 0 ? `Resend in ${formatCountdown(resendDelayMs)}` : 'Resend email'}
          disabled={resendDelayMs > 0}
          isLoading={resend.isRunning}
          onPress={resend.run}
        />
      </Row>
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  digits: {gap: spacing.xs},
  digit: {
    flex: 1,
    height: 58,
    borderColor: colors.borderStrong,
    borderRadius: radii.field,
    backgroundColor: colors.background,
  },
  digitText: {...typography.headline, color: colors.text},
});
