import Clipboard from '@react-native-clipboard/clipboard';
import {getBrightnessAsync, restoreSystemBrightnessAsync, setBrightnessAsync} from 'expo-brightness';
import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';
import {BackHandler, Linking, Platform} from 'react-native';
import Share from 'react-native-share';
import type {ClipboardService, DisplayService, LinkService} from '../services/device';
import {generateId} from '../utils/generateId';

export const nativeClipboard: ClipboardService = {
  readText: () => Clipboard.getString(),
  writeText: async text => Clipboard.setString(text),
};

export const nativeDisplay: DisplayService = {
  maximizeBrightness() {
    const previousBrightness = getBrightnessAsync().then(async brightness => {
      await setBrightnessAsync(1);
      return brightness;
    });
    return () => {
      previousBrightness
        .then(Platform.OS === 'android' ? restoreSystemBrightnessAsync : setBrightnessAsync)
        .catch(console.warn);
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
