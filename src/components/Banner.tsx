import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {getErrorMessage} from '../api/apiError';
import {colors, radii, spacing, tones, type Tone} from '../constants/theme';
import {AppText} from './AppText';
import {Icon, type IconComponent} from './Icon';
import {Row} from './Layout';
import {Touchable} from './Touchable';

export interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: IconComponent;
  trailing?: ReactNode;
}

export function Banner({message, tone = 'info', icon, trailing}: BannerProps) {
  const {foreground, background} = tones[tone];
  const isAlert = tone === 'danger';
  return (
    <Row
      role={isAlert ? 'alert' : undefined}
      aria-live={isAlert ? 'assertive' : undefined}
      style={[styles.banner, {backgroundColor: colors[background]}]}>
      <Icon icon={icon ?? (isAlert ? CircleAlert : Info)} color={foreground} />
      <AppText variant="label" color={foreground} grow>
        {message}
      </AppText>
      {trailing}
    </Row>
  );
}

/** A banner that is a button as a whole. */
export function ActionBanner({
  actionLabel,
  onPress,
  ...props
}: BannerProps & {actionLabel: string; onPress(): void}) {
  return (
    <Touchable onPress={onPress}>
      <Banner
        {...props}
        trailing={
          <AppText variant="labelBold" color={tones[props.tone ?? 'info'].foreground}>
            {actionLabel}
          </AppText>
        }
      />
    </Touchable>
  );
}

export function ErrorBanner({error}: {error: unknown}) {
  return error ? <Banner tone="danger" message={getErrorMessage(error)} /> : null;
}

const styles = StyleSheet.create({banner: {padding: spacing.sm, borderRadius: radii.field}});
