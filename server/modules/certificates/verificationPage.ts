import {formatCount} from '../../../domain/text';
import {formatEventDays} from '../../../domain/time';
import {markup} from '../../templates/markup';
import {renderMessagePage, renderPage} from '../../templates/page';
import type {Certificate} from './queries';

export function renderVerificationPage(certificate: Certificate | undefined): string {
  if (!certificate) {
    return renderMessagePage({
      title: 'We can’t verify this certificate',
      message:
        'Check the link for typing mistakes. A certificate also stops verifying when the name on it is changed or its check-in is withdrawn.',
    });
  }
  const {holderName, event, creditHours} = certificate;
  return renderPage({
    title: 'Verified certificate',
    head: markup`<meta name="robots" content="noindex">`,
    body: markup`<section>
      <h1>This certificate is genuine</h1>
      <p><strong><bdi>${holderName}</bdi></strong> attended <strong><bdi>${event.title}</bdi></strong>.</p>
      <p class="panel"><strong>${formatEventDays(event)}</strong>
        ${creditHours !== null && markup`<br>${formatCount(creditHours, 'credit hour')}`}</p>
      <p>Issued by <bdi>${event.organizationName}</bdi></p>
    </section>`,
  });
}
