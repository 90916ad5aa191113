import type {RecordedSms} from '../../shared/previewSettings';
import {PanelSection} from './controls';
import {devClient} from './devClient';
import {usePolledResource} from './usePolledResource';

function promptForReply({to, body: receivedText}: RecordedSms): void {
  // eslint-disable-next-line no-alert
  const body = prompt(`${receivedText}\n\nReply from ${to}:`, 'STOP');
  if (body) {
    devClient.post('/dev/sms/replies', {from: to, body});
  }
}

export function SmsSection() {
  const messages = usePolledResource<{items: RecordedSms[]}>('/dev/sms')?.items ?? [];
  return (
    <PanelSection title="Text messages">
      <div className="messages">
        {messages.length === 0 && <small>No text message since the server started.</small>}
        {messages.map(message => (
          <button key={message.id} onClick={() => promptForReply(message)}>
            {message.body}
            <small>{message.to}</small>
          </button>
        ))}
      </div>
    </PanelSection>
  );
}
