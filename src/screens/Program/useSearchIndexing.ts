import {useEffect} from 'react';
import type {IndexedSession} from '../../../domain/program/programIndex';
import {getSearchText} from '../../../domain/program/search';

const START_DELAY_MS = 300;
const BATCH_SIZE = 50;

/** Normalizes the text of `sessions` ahead of the first search, in batches short enough not to delay input. */
export function useSearchIndexing(sessions: readonly IndexedSession[]): void {
  useEffect(() => {
    const indexBatch = (startIndex: number) => {
      const endIndex = startIndex + BATCH_SIZE;
      sessions.slice(startIndex, endIndex).forEach(getSearchText);
      if (endIndex < sessions.length) {
        timer = setTimeout(() => indexBatch(endIndex));
      }
    };
    let timer = setTimeout(() => indexBatch(0), START_DELAY_MS);
    return () => clearTimeout(timer);
  }, [sessions]);
}
