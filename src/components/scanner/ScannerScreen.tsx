import {useState, type ComponentProps, type ReactNode} from 'react';
import {StyleSheet, ScrollView, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors} from '../../../domain/brand/colors';
import {radii, SCREEN_GUTTER, sizes, spacing} from '../../constants/theme';
import {Column} from '../Layout';
import {Screen} from '../Screen';
import {ScannerViewport} from './ScannerViewport';
import {TorchButton} from './TorchButton';

interface ScannerScreenProps extends Pick<
  ComponentProps<typeof ScannerViewport>,
  'isPaused' | 'fallbackMessage' | 'onScan'
> {
  title: string;
  subtitle: string;
  /** Drawn over the top of the camera's picture. */
  notices: ReactNode;
  /** The result and actions, below the camera or, in landscape, beside it. */
  panel: ReactNode;
  children?: ReactNode;
}

export function ScannerScreen({
  title,
  subtitle,
  notices,
  panel,
  children,
  ...viewportProps
}: ScannerScreenProps) {
  const {width, height} = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const isLandscape = width > height;
  return (
    <Screen
      variant="dark"
      layout="fill"
      width="full"
      hasOfflineNotice={false}
      title={title}
      subtitle={subtitle}
      headerRight={<TorchButton isOn={isTorchOn} onChange={setIsTorchOn} />}>
      <View style={[styles.content, isLandscape && styles.landscapeContent, {marginBottom: -insets.bottom}]}>
        <ScannerViewport {...viewportProps} isTorchOn={isTorchOn}>
          <Column style={styles.notices}>{notices}</Column>
        </ScannerViewport>
        <ScrollView
          style={[styles.panel, isLandscape && styles.landscapePanel]}
          contentContainerStyle={[styles.panelContent, {paddingBottom: Math.max(insets.bottom, spacing.md)}]}>
          {panel}
        </ScrollView>
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {flex: 1},
  landscapeContent: {flexDirection: 'row'},
  notices: {paddingHorizontal: spacing.sm, paddingTop: spacing.xxs},
  panel: {
    flexGrow: 0,
    maxHeight: '74%',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderTopWidth: 1,
    borderColor: colors.scannerControl,
    backgroundColor: colors.scannerSurface,
  },
  landscapePanel: {width: 400, maxHeight: '100%', borderLeftWidth: 1, borderTopRightRadius: 0},
  panelContent: {
    flexGrow: 1,
    justifyContent: 'center',
    width: '100%',
    maxWidth: sizes.narrowContent,
    alignSelf: 'center',
    gap: spacing.sm,
    padding: SCREEN_GUTTER,
  },
});
