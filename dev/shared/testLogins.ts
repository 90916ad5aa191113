export const TEST_LOGINS = {
  attendee: {role: 'Attendee', name: 'Maya Okafor', email: 'maya@example.org'},
  owner: {role: 'Owner', name: 'Priya Raman', email: 'priya@example.org'},
  admin: {role: 'Admin', name: 'Daniel Whitfield', email: 'daniel@example.org'},
  staff: {role: 'Check-in staff', name: 'Tomás Rivera', email: 'tomas@example.org'},
  reviewer: {role: 'Reviewer', name: 'Hannah Berg', email: 'hannah@example.org'},
  speaker: {role: 'Speaker', name: 'Elena Marsh', email: 'elena@example.org'},
  sponsor: {role: 'Sponsor rep', name: 'Marcus Chen', email: 'marcus@example.org'},
} as const;

export type TestLoginName = keyof typeof TEST_LOGINS;
