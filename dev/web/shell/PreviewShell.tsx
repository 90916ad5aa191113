import {useState} from 'react';
import {APP_FRAME_ID, APP_FRAME_URL, restartApp} from './appFrame';
import {BillingSection} from './BillingSection';
import {CheckInSection} from './CheckInSection';
import {ClockSection} from './ClockSection';
import {OptionGroup, PanelSection, SettingOptions} from './controls';
import {EmailSection} from './EmailSection';
import {LoginSection} from './LoginSection';
import {PaymentSection} from './PaymentSection';
import {SmsSection} from './SmsSection';
import {WalletSection} from './WalletSection';
import './shell.css';

const DEVICES = ['phone', 'tablet'] as const;

const appUrl = APP_FRAME_URL + location.hash;
history.replaceState(null, '', location.pathname);

export function PreviewShell() {
  const [device, setDevice] = useState<(typeof DEVICES)[number]>('phone');
  return (
    <div className="shell">
      <div className={`device ${device}`}>
        <iframe
          id={APP_FRAME_ID}
          title="Turnout"
          src={appUrl}
          allow="camera; clipboard-read; clipboard-write"
        />
      </div>
      <aside aria-label="Dev panel">
        <h1>Turnout dev panel</h1>
        <div>
          <LoginSection />
          <EmailSection />
          <WalletSection />
          <SmsSection />
        </div>
        <div>
          <PanelSection title="Device">
            <SettingOptions name="network" label="Network" />
            <SettingOptions name="notifications" label="Push" />
            <SettingOptions name="alarms" label="Alarms" />
            <OptionGroup label="Size" options={DEVICES} value={device} onChange={setDevice} />
            <button onClick={restartApp}>Restart the app</button>
          </PanelSection>
          <PaymentSection />
          <ClockSection />
          <CheckInSection />
          <BillingSection />
        </div>
      </aside>
    </div>
  );
}
