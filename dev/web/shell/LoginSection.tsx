import {TEST_LOGINS} from '../../shared/testLogins';
import {APP_FRAME_URL, getAppWindow, openInApp} from './appFrame';
import {PanelSection} from './controls';
import {devClient} from './devClient';

const SEEDED_EVENT_CODES = ['SUMMIT', 'LIGHTS', 'CHAPTER', 'GRANTS', 'HARVEST'];

async function switchUser(login: {email: string; name: string}): Promise<void> {
  const {token, user} = await devClient.signIn(login);
  getAppWindow()?.location.replace(
    `${APP_FRAME_URL}&authSession=${encodeURIComponent(JSON.stringify({token, user}))}`,
  );
}

export function LoginSection() {
  return (
    <>
      <PanelSection title="Sign in as">
        {Object.values(TEST_LOGINS).map(login => (
          <button key={login.email} title={`${login.name}, ${login.email}`} onClick={() => switchUser(login)}>
            {login.role}
          </button>
        ))}
        <button onClick={() => switchUser({name: '', email: `new.${Date.now()}@example.org`})}>
          New account
        </button>
      </PanelSection>
      <PanelSection title="Open an event link">
        {SEEDED_EVENT_CODES.map(code => (
          <button key={code} onClick={() => openInApp(`e/${code}`)}>
            {code}
          </button>
        ))}
      </PanelSection>
    </>
  );
}
