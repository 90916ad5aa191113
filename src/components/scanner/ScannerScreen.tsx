import {useState, type ComponentProps, type ReactNode} from 'react';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing} from '../../constants/theme';
import {Column} from '../Layout';
import {Screen} from '../Screen';
import {ScannerViewport} from './ScannerViewport';
import {TorchButton} from './TorchButton';

interface ScannerScreenProps extends Pick<ComponentProps<typeof ScannerViewport>, 'isPaused' | 'fallbackMessage' | 'onScan'> {
  title: string;
  subtitle: string;
  /** Drawn over the top of the camera's picture. */
  notices: ReactNode;
  /** The result and actions, below the camera or, in landscape, beside it. */
  panel: ReactNode;
  children?: ReactNode;
}

export function ScannerScreen({title, subtitle, notices, panel, children, ...viewportProps}: ScannerScreenProps) {
  const {width, height} = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const isLandscape = width > height;
  return (
    <Screen variant="dark" layout="fill" width="full" hasOfflineNotice={false} title={title} subtitle={subtitle} headerRight={<TorchButton isOn={isTorchOn} onChange={setIsTorchOn} />}>
      <View style={[styles.content, isLandscape && styles.landscapeContent, {marginBottom: -insets.bottom}]}>
        <ScannerViewport {...viewportProps} isTorchOn={isTorchOn}>
          <Column style={styles.notices}>{notices}</Column>
        </ScannerViewport>
        <ScrollView style={[styles.panel, isLandscape && styles.landscapePanel]} contentContainerStyle={[styles.panelContent, {paddingBottom: Math.max(insets.bottom, spacing.md)}]}>
          {panel}
        </ScrollView>
      </View>
      {children}
    </Screen>
  );
}
