import {createRoot} from 'react-dom/client';
import {buildLogoSvg} from '../../domain/brand/logo';
import {WEB_SHEET_FRAME_NAME} from './services/systemSheet';
import './styles.css';

/** `?app` shows the app alone at any size, as the phone frame and tablet layouts need. */
const showsShell = window.innerWidth >= 900 && !new URLSearchParams(location.search).has('app');

document
  .querySelector('link[rel=icon]')
  ?.setAttribute('href', `data:image/svg+xml,${encodeURIComponent(buildLogoSvg())}`);

if (window.name === WEB_SHEET_FRAME_NAME) {
  // A page inside a sheet followed an app link; on a phone that closes the sheet.
  parent.postMessage({returnUrl: location.href}, '*');
} else {
  const root = createRoot(document.getElementById('root') as HTMLElement);
  if (showsShell) {
    import('./shell/PreviewShell').then(({PreviewShell}) => root.render(<PreviewShell />));
  } else {
    import('./BrowserApp').then(({startBrowserApp}) => startBrowserApp(root));
  }
}
