export function buildSessionLinkPath(eventId: string, sessionId: string): string {
  return `events/${eventId}/sessions/${sessionId}`;
}

export function buildScheduleLinkPath(eventId: string): string {
  return `events/${eventId}/schedule`;
}
