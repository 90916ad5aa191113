import moment from 'moment-timezone';
import type {EventDetail} from '../../../domain/api/events';
import {normalizeSearchText} from '../../../domain/text';
import type {AppContext} from '../../../server/context';
import {ApiClient, type UserClient} from '../../shared/apiClient';
import {TEST_LOGINS, type TestLoginName} from '../../shared/testLogins';

export const SEED_TIMEZONE = 'America/Chicago';

const GUEST_NAMES =
  `Jonas Lindqvist, Ana de la Cruz, Łukasz Żak, Grace Adeyemi, Nguyễn Thị Ánh, Samuel Ortiz, Zoë Brennan,
  Farah Haddad, Walter Kowalski, Mei Tanaka, Isaiah Brooks, Camila Díaz, Noah Feldman, Ingrid Solheim, Devon Carter,
  Leila Nasser, Patrick O’Connell, Sunita Kapoor, Owen Gallagher, Rosa Delgado, Kwame Mensah, Judith Abramson,
  Henry Yellowbird, Claire Dubois`.split(/,\s+/);

export interface SeedAccounts {
  context: AppContext;
  logins: Record<TestLoginName, UserClient>;
  guests: UserClient[];
}

export interface SeedContext extends SeedAccounts {
  events: Record<'conference' | 'gala' | 'meeting' | 'webinar' | 'past', EventDetail>;
}

/** The instant at `clockTime`, such as "18:30", `dayOffset` days from today in the seed's time zone. */
export function getSeedTime(dayOffset: number, clockTime: string): string {
  const date = moment.tz(SEED_TIMEZONE).add(dayOffset, 'days').format('YYYY-MM-DD');
  return moment.tz(`${date} ${clockTime}`, SEED_TIMEZONE).toISOString();
}

export async function createSeedAccounts(context: AppContext): Promise<SeedAccounts> {
  const client = new ApiClient(context.config.publicUrl);
  const logins = await Promise.all(
    Object.entries(TEST_LOGINS).map(async ([loginName, login]) => [loginName, await client.signIn(login)]),
  );
  const guests = await Promise.all(
    GUEST_NAMES.map(name =>
      client.signIn({name, email: `${normalizeSearchText(name).replaceAll(' ', '.')}@example.com`}),
    ),
  );
  return {context, logins: Object.fromEntries(logins), guests};
}
