const SUBSCRIPTION_INTERVAL_MS = 500;

/** Subscribes for one event at a time, so that many events never block input together. Returns the cleanup. */
export function subscribeInSequence(
  eventIds: readonly string[],
  subscribe: (eventId: string) => {unsubscribe(): void},
): () => void {
  const subscriptions: {unsubscribe(): void}[] = [];
  const timers = eventIds.map((eventId, index) =>
    setTimeout(() => subscriptions.push(subscribe(eventId)), index * SUBSCRIPTION_INTERVAL_MS),
  );
  return () => {
    timers.forEach(clearTimeout);
    subscriptions.forEach(subscription => subscription.unsubscribe());
  };
}
