export const APP_FRAME_ID = 'app-frame';
export const APP_FRAME_URL = `${location.pathname}?app&insets`;

export function getAppWindow(): Window | null | undefined {
  return document.querySelector<HTMLIFrameElement>(`#${APP_FRAME_ID}`)?.contentWindow;
}

export function restartApp(): void {
  getAppWindow()?.location.reload();
}

export function openInApp(linkPath: string): void {
  const appWindow = getAppWindow();
  if (appWindow) {
    appWindow.location.hash = linkPath;
  }
}
