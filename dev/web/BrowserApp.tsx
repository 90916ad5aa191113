import NetInfo from '@react-native-community/netinfo';
import type {Root} from 'react-dom/client';
import {SafeAreaFrameContext, SafeAreaInsetsContext} from 'react-native-safe-area-context';
import {useWindowDimensions} from 'react-native';
import {App} from '../../App';
import {installAuthSession} from './installAuthSession';
import {createBrowserServices} from './services/createBrowserServices';
import {subscribeToSettings} from './services/previewSetting';

const services = createBrowserServices();

/** `?insets` reserves a phone's status bar and home indicator, which the frame draws. */
const hasInsets = new URLSearchParams(location.search).has('insets');
const insets = {top: hasInsets ? 46 : 0, bottom: hasInsets ? 26 : 0, left: 0, right: 0};
document.documentElement.style.setProperty('--top-inset', `${insets.top}px`);

subscribeToSettings(() => NetInfo.refresh());

function BrowserApp() {
  const {width, height} = useWindowDimensions();
  return (
    <SafeAreaFrameContext value={{x: 0, y: 0, width, height}}>
      <SafeAreaInsetsContext value={insets}>
        <App services={services} />
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}

export async function startBrowserApp(root: Root): Promise<void> {
  await installAuthSession();
  root.render(<BrowserApp />);
}
