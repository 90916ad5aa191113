import sharp from 'sharp';
import {leadRoutes} from '../../../domain/api/leads';
import {
  sponsorRoutes,
  type SponsorPackage,
  type SponsorPackageInput,
  type SponsorProfile,
} from '../../../domain/api/sponsors';
import {queryValues, sql} from '../../../server/db/query';
import {storeImage} from '../../../server/modules/files/service';
import {claimLeadAnnouncement} from '../../../server/modules/leadSharing/queries';
import type {UserClient} from '../../shared/apiClient';
import type {SeedContext} from './seedContext';

const PACKAGES = {
  presenting: {
    name: 'Presenting',
    priceCents: 250_000,
    goodsValueCents: 30_000,
    quantity: 2,
    leadScanning: true,
    benefits: 'Top billing on the event page\nA table by the entrance\nThanks from the stage',
  },
  community: {
    name: 'Community',
    priceCents: 50_000,
    goodsValueCents: 0,
    benefits: 'Your logo on the event page\nYour name in the printed program',
  },
};

/** `logoPath` is SVG path data on a 24-unit grid. */
const COMPANIES = {
  engineering: {
    name: 'Bluestem Engineering',
    color: '#1565C0',
    logoPath: 'M5 9q3.5-4 7 0t7 0M5 15q3.5-4 7 0t7 0',
  },
  creditUnion: {name: 'Isthmus Credit Union', color: '#2E7D32', logoPath: 'M5 17l5-10 3 6 2-3 4 7z'},
  coffee: {
    name: 'Yahara Coffee Roasters',
    color: '#6D4C41',
    logoPath: 'M6 8h9v5a4 4 0 0 1-9 0zM15 9h2a2 2 0 0 1 0 4h-2',
  },
};

const LEAD_NOTES = [
  'Wants a quote for a culvert survey in spring.',
  '',
  'Send the stormwater case study.',
  '',
];

async function createProfile(
  {context, logins}: SeedContext,
  {name, color, logoPath}: (typeof COMPANIES)['coffee'],
): Promise<SponsorProfile> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="192" height="192" viewBox="0 0 24 24">
    <rect width="24" height="24" rx="5" fill="${color}"/>
    <path d="${logoPath}" fill="none" stroke="#fff" stroke-width="1.6" stroke-linecap="round" stroke-linejoin="round"/></svg>`;
  const logo = await storeImage(
    context,
    await sharp(Buffer.from(svg)).png().toBuffer(),
    logins.owner.user.id,
  );
  return {name, logoFileId: logo.id, websiteUrl: `${name.split(' ')[0]?.toLowerCase()}.example.com`};
}

async function seedEventSponsors(seed: SeedContext, eventId: string): Promise<void> {
  const {
    context,
    logins: {owner, sponsor: rep},
    guests,
  } = seed;
  // Skips the announcement, which would email every sample guest.
  await claimLeadAnnouncement(context.db, eventId);
  const createPackage = (body: SponsorPackageInput) =>
    owner.callRoute(sponsorRoutes.createSponsorPackage, {params: {id: eventId}, body});
  const recordSponsor = ({id, priceCents}: SponsorPackage, profile: SponsorProfile, {user}: UserClient) =>
    owner.callRoute(sponsorRoutes.recordOfflineSponsor, {
      params: {id},
      body: {profile, payerName: user.name, payerEmail: user.email, amountCents: priceCents, method: 'check'},
    });

  const [bankContact = rep, coffeeContact = rep] = guests.slice(-2);
  const community = await createPackage(PACKAGES.community);
  const {id} = await recordSponsor(
    await createPackage(PACKAGES.presenting),
    await createProfile(seed, COMPANIES.engineering),
    rep,
  );
  await recordSponsor(community, await createProfile(seed, COMPANIES.creditUnion), bankContact);
  const coffeeSponsor = await recordSponsor(community, {name: COMPANIES.coffee.name}, coffeeContact);
  await coffeeContact.callRoute(sponsorRoutes.updateSponsorProfile, {
    params: {id: coffeeSponsor.id},
    body: await createProfile(seed, COMPANIES.coffee),
  });

  const codes = await queryValues<string>(
    context.db,
    sql`SELECT code FROM tickets
        WHERE event_id = ${eventId} AND status <> 'void' AND position = 0
          AND holder_user_id = ANY(${guests.map(({user}) => user.id)})
        ORDER BY holder_name LIMIT ${LEAD_NOTES.length}`,
  );
  await Promise.all(
    codes.map((code, index) =>
      rep.callRoute(leadRoutes.captureLead, {params: {id}, body: {ticket: {code}, note: LEAD_NOTES[index]}}),
    ),
  );
}

export async function seedSponsors(seed: SeedContext): Promise<void> {
  await Promise.all([seed.events.conference, seed.events.gala].map(({id}) => seedEventSponsors(seed, id)));
}
