import {useEffect, type ReactNode} from 'react';
import {createRoot} from 'react-dom/client';

/** An open sheet of the app traps the focus, so a system sheet must be inside it. */
export function getOverlayContainer(): Element {
  return [...document.querySelectorAll('[aria-modal=true][role=dialog]')].at(-1) ?? document.body;
}

/** Stands in for UI that the phone's operating system presents above the app. */
export function SystemSheet({
  title,
  onClose,
  children,
}: {
  title: string;
  onClose(): void;
  children: ReactNode;
}) {
  return (
    <div className="system-sheet" role="dialog" aria-label={title}>
      <div>
        <header>
          {title}
          <button onClick={onClose}>Close</button>
        </header>
        {children}
      </div>
    </div>
  );
}

/** Resolves with what the content passes to `closeSheet`, or with null when the user closes the sheet. */
export function presentSystemSheet<Result>(
  title: string,
  renderContent: (closeSheet: (result: Result) => void) => ReactNode,
): Promise<Result | null> {
  return new Promise(resolve => {
    const container = getOverlayContainer().appendChild(document.createElement('div'));
    const root = createRoot(container);
    const closeSheet = (result: Result | null) => {
      root.unmount();
      container.remove();
      resolve(result);
    };
    root.render(
      <SystemSheet title={title} onClose={() => closeSheet(null)}>
        {renderContent(closeSheet)}
      </SystemSheet>,
    );
  });
}

export const WEB_SHEET_FRAME_NAME = 'web-sheet';

function WebSheetFrame({url, onReturn}: {url: string; onReturn(returnUrl: string): void}) {
  useEffect(() => {
    const handleMessage = ({data}: MessageEvent<{returnUrl?: string}>) =>
      data.returnUrl && onReturn(data.returnUrl);
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onReturn]);
  return <iframe name={WEB_SHEET_FRAME_NAME} title="Web page" src={url} />;
}

/** Shows `url` until it redirects back to the app, and resolves with that redirect's URL. */
export function presentWebSheet(title: string, url: string): Promise<string | null> {
  return presentSystemSheet<string>(title, closeSheet => <WebSheetFrame url={url} onReturn={closeSheet} />);
}
