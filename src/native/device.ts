import Clipboard from '@react-native-clipboard/clipboard';
import {getBrightnessAsync, restoreSystemBrightnessAsync, setBrightnessAsync} from 'expo-brightness';
import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';
import {BackHandler, Linking, Platform} from 'react-native';
import Share from 'react-native-share';
import type {ClipboardService, DisplayService, LinkService} from '../services/device';
import {generateId} from '../utils/generateId';
import {SerialExecutor} from '../utils/SerialExecutor';

export const nativeClipboard: ClipboardService = {
  readText: () => Clipboard.getString(),
  writeText: async text => Clipboard.setString(text),
};

/** Without the ordering, a screen that replaces another would read full brightness as the value to restore. */
const brightnessExecutor = new SerialExecutor();

function restoreBrightness(brightness: number | null): Promise<void> {
  return brightness === null ? restoreSystemBrightnessAsync() : setBrightnessAsync(brightness);
}

export const nativeDisplay: DisplayService = {
  maximizeBrightness() {
    const previousBrightness = brightnessExecutor.runTask(async () => {
      // Android only overrides the window's brightness, and its getter rejects when a system setting is absent.
      const brightness = Platform.OS === 'android' ? null : await getBrightnessAsync();
      await setBrightnessAsync(1);
      return brightness;
    });
    return () => {
      brightnessExecutor.runTask(() => previousBrightness.then(restoreBrightness)).catch(console.warn);
    };
  },
  blockBackNavigation() {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => subscription.remove();
  },
  preventSleep() {
    const tag = generateId();
    const activation = activateKeepAwakeAsync(tag);
    return () => {
      activation.then(() => deactivateKeepAwake(tag)).catch(console.warn);
    };
  },
};

export const nativeLinks: LinkService = {
  subscribeToUrls(listener) {
    Linking.getInitialURL().then(url => url && listener(url));
    const subscription = Linking.addEventListener('url', ({url}) => listener(url));
    return () => subscription.remove();
  },
  openUrl: url => Linking.openURL(url),
  async shareText(message) {
    await Share.open({message, failOnCancel: false});
  },
};
