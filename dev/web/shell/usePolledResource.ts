import {useEffect, useState} from 'react';
import {devClient} from './devClient';

const POLLING_INTERVAL_MS = 1500;

export function usePolledResource<Body>(path: string): Body | undefined {
  const [body, setBody] = useState<Body>();
  useEffect(() => {
    const loadResource = () => devClient.get<Body>(path).then(setBody, () => undefined);
    loadResource();
    const timer = setInterval(loadResource, POLLING_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [path]);
  return body;
}
