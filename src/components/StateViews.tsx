import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {getErrorMessage, isAccessError, isApiError, isTransientError} from '../api/apiError';
import {colors, spacing, tones, type Tone} from '../constants/theme';
import {AppText} from './AppText';
import {Button, type ButtonProps} from './Button';
import {Icon, type IconComponent} from './Icon';
import {Column} from './Layout';

function Illustration({icon, tone = 'accent'}: {icon: IconComponent; tone?: Tone}) {
  const {foreground, background} = tones[tone];
  const dotColor = tone === 'accent' ? colors.primary : colors[foreground];
  return (
    <View aria-hidden style={styles.illustration}>
      <Svg width={148} height={116} style={StyleSheet.absoluteFill}>
        <Circle cx={74} cy={58} r={54} fill={colors[background]} />
        <Circle cx={74} cy={58} r={36} fill={colors.background} />
        <Circle cx={128} cy={20} r={7} fill={dotColor} opacity={0.7} />
        <Circle cx={142} cy={42} r={3} fill={dotColor} opacity={0.35} />
        <Circle cx={14} cy={88} r={5} fill={dotColor} opacity={0.35} />
      </Svg>
      <Icon icon={icon} size={34} color={foreground} />
    </View>
  );
}

export interface StatusMessageProps {
  icon: IconComponent;
  title: string;
  message: string;
  tone?: Tone;
}

export function StatusMessage({icon, title, message, tone}: StatusMessageProps) {
  return (
    <Column align="center" gap="xs">
      <Illustration icon={icon} tone={tone} />
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      <AppText color="textMuted" align="center" style={styles.message}>
        {message}
      </AppText>
    </Column>
  );
}

export function EmptyState({action, ...messageProps}: StatusMessageProps & {action?: ButtonProps}) {
  return (
    <Column align="center" justify="center" gap="xl" style={styles.container}>
      <StatusMessage {...messageProps} />
      {action && (
        <View style={styles.action}>
          <Button {...action} />
        </View>
      )}
    </Column>
  );
}

export function ErrorState({error, onRetry}: {error: unknown; onRetry(): void}) {
  const isRefused = isAccessError(error) || (isApiError(error) && error.status === 409);
  return (
    <EmptyState
      icon={isTransientError(error) ? CloudOff : CircleAlert}
      title={isRefused ? 'This isn’t available' : 'This didn’t load'}
      message={getErrorMessage(error)}
      action={{label: 'Retry', variant: isRefused ? 'secondary' : 'primary', onPress: onRetry}}
    />
  );
}

export function LoadingState() {
  return (
    <Column align="center" justify="center" style={styles.container}>
      <ActivityIndicator aria-label="Loading" size="large" color={colors.primary} />
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {flexGrow: 1, paddingHorizontal: spacing.md, paddingVertical: spacing.xxl},
  illustration: {
    width: 148,
    height: 116,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.xxs,
  },
  message: {maxWidth: 320},
  action: {minWidth: 200},
});
