import type {AppContext} from '../../../server/context';
import type {FakeStateStore} from '../fakeStateStore';
import {seedCallForPapers} from './callForPapers';
import {seedCheckIns} from './checkIns';
import {seedEvents} from './events';
import {seedFundraising} from './fundraising';
import {seedMessaging} from './messaging';
import {seedOrganizerWork} from './organizers';
import {seedPastEventSales, seedSurveyResponses} from './pastEvent';
import {seedProgram} from './program';
import {seedRegistrations} from './registrations';
import {createSeedAccounts, type SeedContext} from './seedContext';
import {seedSponsors} from './sponsors';
import {seedTransfers} from './transfers';

const SEED_STEPS: ((seed: SeedContext) => Promise<void>)[] = [
  // In order: later steps may rely on the attendees and their tickets.
  seedRegistrations,
  seedMessaging,
  seedTransfers,
  seedOrganizerWork,
  seedPastEventSales,
  seedCheckIns,
  seedSurveyResponses,
  seedSponsors,
  seedFundraising,
  seedProgram,
  seedCallForPapers,
];

/** Fills a new database with sample data, through the API and dated from today. */
export async function seedOnce(store: FakeStateStore, context: AppContext): Promise<void> {
  if (await store.addValue('isSeeded', true)) {
    const accounts = await createSeedAccounts(context);
    const seed = {...accounts, events: await seedEvents(accounts)};
    for (const runStep of SEED_STEPS) {
      await runStep(seed);
    }
  }
}
