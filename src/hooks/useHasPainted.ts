import {useEffect, useState} from 'react';

/** False until the component's first frame is on screen, so that secondary content does not delay that frame. */
export function useHasPainted(): boolean {
  const [hasPainted, setHasPainted] = useState(false);
  useEffect(() => {
    let frameId = requestAnimationFrame(() => {
      frameId = requestAnimationFrame(() => setHasPainted(true));
    });
    return () => cancelAnimationFrame(frameId);
  }, []);
  return hasPainted;
}
