import {useEffect, useState} from 'react';
import {runAfterPaint} from '../utils/runAfterPaint';

/** False until the component's first frame is on screen, so that secondary content does not delay that frame. */
export function useHasPainted(): boolean {
  const [hasPainted, setHasPainted] = useState(false);
  useEffect(() => runAfterPaint(() => setHasPainted(true)), []);
  return hasPainted;
}
