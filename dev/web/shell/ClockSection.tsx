import {getAppWindow} from './appFrame';
import {PanelSection} from './controls';
import {devClient} from './devClient';
import {usePolledResource} from './usePolledResource';

const STEP_SECONDS = {'5 min': 300, '15 min': 900, '1 hour': 3600, '1 day': 86_400, '1 week': 604_800};

async function advanceClock(advanceSeconds: number): Promise<void> {
  await devClient.post('/dev/clock', {advanceSeconds});
  // The app refetches, and so learns the server's time, when it returns to the foreground.
  getAppWindow()?.document.dispatchEvent(new Event('visibilitychange'));
}

export function ClockSection() {
  const clock = usePolledResource<{currentTime: string}>('/dev/clock');
  const timeText = clock
    ? new Date(clock.currentTime).toLocaleString([], {dateStyle: 'medium', timeStyle: 'short'})
    : '';
  return (
    <PanelSection title={`Clock · ${timeText}`}>
      {Object.entries(STEP_SECONDS).map(([label, seconds]) => (
        <button key={label} onClick={() => advanceClock(seconds)}>
          +{label}
        </button>
      ))}
    </PanelSection>
  );
}
