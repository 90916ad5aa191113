import {useEffect, useState} from 'react';
import {useAppSelector, useIsForeground} from '../store/hooks';

/** The server's time in epoch milliseconds, updated every `intervalMs` and on return to the foreground. */
export function useCurrentTime(intervalMs = 30_000): number {
  const serverTimeOffsetMs = useAppSelector(state => state.device.serverTimeOffsetMs);
  const isForeground = useIsForeground();
  const [deviceTimeMs, setDeviceTimeMs] = useState(Date.now);
  useEffect(() => {
    // Keeping a value that is still current avoids a second render on mount.
    setDeviceTimeMs(previousMs => (Math.abs(Date.now() - previousMs) < 1000 ? previousMs : Date.now()));
    const timer = setInterval(() => setDeviceTimeMs(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs, isForeground, serverTimeOffsetMs]);
  return deviceTimeMs + serverTimeOffsetMs;
}

/** The server's time in the format of a session's times, with which it compares as a string. */
export function useCurrentInstant(): string {
  return new Date(useCurrentTime()).toISOString();
}
