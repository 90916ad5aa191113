import {useIsFocused} from '@react-navigation/native';
import CameraOff from 'lucide-react-native/icons/camera-off';
import {useState, type ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {colors, spacing} from '../../constants/theme';
import type {CameraFailure, QrCameraProps} from '../../services/camera';
import {useServices} from '../../services/context';
import {AppText} from '../AppText';
import {Button} from '../Button';
import {Icon} from '../Icon';
import {Column} from '../Layout';
import {showErrorToast} from '../toast';
import {RepeatedCodeFilter} from './RepeatedCodeFilter';

const CORNER_BRACKETS_PATH =
  'M2 48V24A22 22 0 0 1 24 2H48M204 2H228A22 22 0 0 1 250 24V48M250 204V228A22 22 0 0 1 228 250H204M48 250H24A22 22 0 0 1 2 228V204';

const FAILURE_TITLES: Record<CameraFailure, string> = {
  denied: 'Camera access is off',
  unavailable: 'The camera isn’t available',
};

interface ScannerViewportProps extends Partial<Pick<QrCameraProps, 'position' | 'isTorchOn'>> {
  /** Called once for a code that is held in view. */
  onScan(text: string): void;
  /** Keeps the camera running but reports nothing, as under a sheet. */
  isPaused?: boolean;
  /** What the user can do without a camera. */
  fallbackMessage: string;
  hasSettingsLink?: boolean;
  style?: StyleProp<ViewStyle>;
  /** Drawn over the top of the picture. */
  children?: ReactNode;
}

/** The camera with its corner brackets. It fills the free space, and runs while its screen has focus. */
export function ScannerViewport({
  onScan,
  position = 'back',
  isTorchOn = false,
  isPaused,
  fallbackMessage,
  hasSettingsLink = true,
  style,
  children,
}: ScannerViewportProps) {
  const {camera} = useServices();
  const isFocused = useIsFocused();
  const [codeFilter] = useState(() => new RepeatedCodeFilter());
  const [failure, setFailure] = useState<CameraFailure | null>(null);
  const [attemptCount, setAttemptCount] = useState(0);

  const handleDecode = (text: string) => {
    setFailure(null);
    if (codeFilter.acceptCode(text, Date.now()) && !isPaused) {
      onScan(text);
    }
  };

  return (
    <View style={[styles.viewport, style]}>
      {isFocused && (
        <camera.QrCamera
          key={attemptCount}
          position={position}
          isTorchOn={isTorchOn}
          onDecode={handleDecode}
          onFailureChange={setFailure}
        />
      )}
      {children}
      <Column grow align="center" justify="center" gap="xs" style={styles.target}>
        {failure ? (
          <>
            <Icon icon={CameraOff} size={36} color="primary" />
            <AppText variant="heading" color="textInverse" align="center">
              {FAILURE_TITLES[failure]}
            </AppText>
            <AppText variant="detail" color="scannerTextMuted" align="center">
              {fallbackMessage}
            </AppText>
            {failure === 'unavailable' && (
              <Button isCompact label="Try again" onPress={() => setAttemptCount(attemptCount + 1)} />
            )}
            {failure === 'denied' && hasSettingsLink && (
              <Button
                isCompact
                label="Open settings"
                onPress={() => camera.openSettings().catch(showErrorToast)}
              />
            )}
          </>
        ) : (
          <View aria-hidden style={styles.brackets}>
            <Svg width="100%" height="100%" viewBox="0 0 252 252" style={StyleSheet.absoluteFill}>
              <Path
                d={CORNER_BRACKETS_PATH}
                fill="none"
                stroke={colors.primary}
                strokeWidth={4}
                strokeLinecap="round"
              />
            </Svg>
          </View>
        )}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: {flex: 1, overflow: 'hidden', backgroundColor: colors.scannerBackground},
  target: {padding: spacing.lg},
  brackets: {flex: 1, width: '100%', maxHeight: 252},
});
