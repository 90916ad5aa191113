import QRCode from 'qrcode';
import {useEffect, useState} from 'react';
import {joinDetails} from '../../../domain/text';
import type {PanelTicket} from '../../shared/panelTicket';
import type {CameraImage} from '../services/camera';
import {getAppWindow} from './appFrame';
import {PanelSection, SettingOptions} from './controls';
import {usePolledResource} from './usePolledResource';
import './checkInSection.css';

async function presentQrCode(text: string): Promise<void> {
  const detail: CameraImage = {imageUrl: await QRCode.toDataURL(text)};
  getAppWindow()?.dispatchEvent(new CustomEvent('cameraimage', {detail}));
}

export function CheckInSection() {
  const tickets = usePolledResource<{items: PanelTicket[]}>('/dev/tickets')?.items ?? [];
  const [selectedId, setSelectedId] = useState('');
  const [badgeUrl, setBadgeUrl] = useState<string>();
  const ticket = tickets.find(({id}) => id === selectedId);

  useEffect(() => {
    const showBadge = (event: Event) => setBadgeUrl((event as CustomEvent<string>).detail);
    window.addEventListener('badgeprint', showBadge);
    return () => window.removeEventListener('badgeprint', showBadge);
  }, []);

  return (
    <PanelSection title="Camera and badge printer">
      <SettingOptions name="camera" label="Camera" />
      <select
        className="ticket-select"
        aria-label="Ticket"
        value={selectedId}
        onChange={event => setSelectedId(event.target.value)}>
        <option value="">Choose a ticket to hold up to the camera</option>
        {[...new Set(tickets.map(({eventTitle}) => eventTitle))].map(title => (
          <optgroup key={title} label={title}>
            {tickets
              .filter(({eventTitle}) => eventTitle === title)
              .map(({id, holderName, status}) => (
                <option key={id} value={id}>
                  {joinDetails(holderName, status.replace('_', ' '))}
                </option>
              ))}
          </optgroup>
        ))}
      </select>
      <button disabled={!ticket} onClick={() => ticket && presentQrCode(ticket.qrToken)}>
        Show ticket
      </button>
      <button disabled={!ticket} onClick={() => ticket && presentQrCode(ticket.code)}>
        Show badge
      </button>
      <button onClick={() => presentQrCode('https://example.org/menu')}>Show another code</button>
      <SettingOptions name="printer" label="Printer" />
      {badgeUrl && (
        <img
          className="printed-badge"
          alt="Printed badge"
          src={badgeUrl}
          onLoad={event => event.currentTarget.scrollIntoView({block: 'nearest'})}
        />
      )}
    </PanelSection>
  );
}
