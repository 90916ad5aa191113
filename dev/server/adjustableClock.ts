import type {Clock} from '../../server/adapters/clock';
import type {FakeStateStore} from './fakeStateStore';

const OFFSET_KEY = 'clockOffsetMs';

export interface AdjustableClock extends Clock {
  advanceSeconds(seconds: number): Promise<void>;
}

export async function createAdjustableClock(store: FakeStateStore): Promise<AdjustableClock> {
  let offsetMs = (await store.getValue<number>(OFFSET_KEY)) ?? 0;
  return {
    getCurrentTime: () => new Date(Date.now() + offsetMs),
    advanceSeconds(seconds) {
      offsetMs += seconds * 1000;
      return store.setValue(OFFSET_KEY, offsetMs);
    },
  };
}
