import {useState, type SyntheticEvent} from 'react';
import {PASS_MEDIA_TYPE} from '../../../domain/api/wallet';
import {parseLinkPath} from '../../../domain/appLinks';
import type {ReceivedEmail} from '../../shared/previewSettings';
import {SystemSheet} from '../services/systemSheet';
import {browserWallet} from '../wallet/browserWallet';
import {openInApp} from './appFrame';
import {PanelSection} from './controls';
import {usePolledResource} from './usePolledResource';

/** The paths that a phone hands to the app instead of the browser. */
const UNIVERSAL_LINK_PATTERN = /^\/(e\/|sign-in\/|open$)/;

export function EmailSection() {
  const emails = usePolledResource<{items: ReceivedEmail[]}>('/dev/emails')?.items ?? [];
  const [openEmail, setOpenEmail] = useState<ReceivedEmail | null>(null);

  const interceptLinks = ({currentTarget}: SyntheticEvent<HTMLIFrameElement>) =>
    currentTarget.contentDocument?.addEventListener('click', event => {
      const link = (event.target as Element).closest('a');
      if (link && UNIVERSAL_LINK_PATTERN.test(link.pathname)) {
        event.preventDefault();
        setOpenEmail(null);
        openInApp(parseLinkPath(link.href));
      } else if (link?.pathname.startsWith('/passes/')) {
        event.preventDefault();
        setOpenEmail(null);
        // A link that no longer works answers with a page that says why.
        browserWallet
          .addPass({uri: link.href, name: 'ticket.pkpass', mimeType: PASS_MEDIA_TYPE})
          .catch(() => window.open(link.href));
      } else {
        link?.setAttribute('target', '_blank');
      }
    });

  return (
    <PanelSection title="Email inbox">
      <div className="messages">
        {emails.length === 0 && <small>No email since the server started.</small>}
        {emails.map(email => (
          <button key={email.id} onClick={() => setOpenEmail(email)}>
            {email.subject}
            <small>{email.to}</small>
          </button>
        ))}
      </div>
      {openEmail && (
        <SystemSheet title={openEmail.subject} onClose={() => setOpenEmail(null)}>
          <iframe title="Email" srcDoc={openEmail.html} onLoad={interceptLinks} />
        </SystemSheet>
      )}
    </PanelSection>
  );
}
