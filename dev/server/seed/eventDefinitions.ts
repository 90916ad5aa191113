import type {z} from 'zod';
import type {customFieldInputSchema} from '../../../domain/api/customFields';
import type {EventInput} from '../../../domain/api/events';
import type {PromoCodeInput} from '../../../domain/api/promoCodes';
import type {TierInput} from '../../../domain/api/tiers';
import {getSeedTime, type SeedContext} from './seedContext';

export interface SeedEventDefinition extends Omit<EventInput, 'orgId' | 'timezone' | 'currency'> {
  code: string;
  tiers: TierInput[];
  promoCodes?: PromoCodeInput[];
  customFields?: z.input<typeof customFieldInputSchema>[];
}

export const EVENT_DEFINITIONS: Record<keyof SeedContext['events'], SeedEventDefinition> = {
  conference: {
    code: 'SUMMIT',
    title: `Watershed Summit ${new Date().getFullYear()}`,
    kind: 'conference',
    description:
      'Three days with the people who keep the Upper Midwest’s rivers and lakes clean. Field methods, policy wins and fundraising that works for small teams, with a lakeside reception on the first evening.',
    startsAt: getSeedTime(0, '08:30'),
    endsAt: getSeedTime(2, '17:00'),
    venue: 'Riverside Convention Center',
    address: '200 Water Street, Madison, WI',
    latitude: 43.0716,
    longitude: -89.3804,
    tiers: [
      {
        name: 'Member',
        description: 'All sessions, lunches and the reception',
        priceCents: 12000,
        capacity: 22,
      },
      {
        name: 'General',
        description: 'Includes membership',
        priceCents: 18000,
        salesEnd: getSeedTime(2, '12:00'),
      },
      {name: 'Student', description: 'Bring your student ID', priceCents: 0, capacity: 4},
    ],
    promoCodes: [
      {code: 'SAVE50', percentOff: 50},
      {code: 'EARLYBIRD', amountOffCents: 3000, expiresAt: getSeedTime(-20, '23:59')},
    ],
    customFields: [
      {
        label: 'Lunch',
        type: 'choice',
        scope: 'ticket',
        required: true,
        options: ['Chicken', 'Vegetarian', 'Vegan'],
      },
      {label: 'Organization', type: 'text'},
      {label: 'I’d like to volunteer at the summit', type: 'checkbox'},
    ],
  },
  gala: {
    code: 'LIGHTS',
    title: 'Spring Lights Gala',
    kind: 'gala',
    description:
      'Dinner, the eighth-grade jazz band and a silent auction, all for the new school library. Festive dress; childcare is free in the gym.',
    startsAt: getSeedTime(16, '18:00'),
    endsAt: getSeedTime(16, '22:30'),
    venue: 'Lincoln School Hall',
    address: '909 Sequoia Trail, Madison, WI',
    capacity: 300,
    tiers: [
      {
        name: 'Dinner seat',
        description: 'Three courses and dancing',
        priceCents: 15000,
        goodsValueCents: 6000,
      },
      {
        name: 'Patron',
        description: 'A front table and your name on a library shelf',
        priceCents: 30000,
        goodsValueCents: 6000,
        capacity: 40,
      },
    ],
    promoCodes: [{code: 'TEACHER', percentOff: 100, maxUses: 20}],
    customFields: [
      {
        label: 'Main course',
        type: 'choice',
        scope: 'ticket',
        required: true,
        options: ['Short rib', 'Lake trout', 'Mushroom risotto'],
      },
      {label: 'Who would you like to sit with?', type: 'text'},
    ],
  },
  meeting: {
    code: 'CHAPTER',
    title: 'Dane County Chapter Meeting',
    kind: 'meeting',
    description:
      'We choose this season’s cleanup sites and hear from the county’s stormwater engineer. For members and their guests.',
    startsAt: getSeedTime(9, '18:30'),
    endsAt: getSeedTime(9, '20:00'),
    venue: 'Pinney Library, Community Room',
    address: '516 Cottage Grove Road, Madison, WI',
    requiresApproval: true,
    tiers: [
      {name: 'Member', priceCents: 0, capacity: 40},
      {name: 'Guest with supper', priceCents: 1500},
    ],
  },
  webinar: {
    code: 'GRANTS',
    title: 'Your First Grant Proposal',
    kind: 'webinar',
    description: 'A program officer walks through a funded proposal line by line, then takes your questions.',
    startsAt: getSeedTime(5, '12:00'),
    endsAt: getSeedTime(5, '13:00'),
    venue: 'Online',
    joinUrl: 'https://meet.example.org/first-grant',
    tiers: [{name: 'Live seat', priceCents: 0}],
  },
  past: {
    code: 'HARVEST',
    title: 'Harvest Supper for the Garden',
    kind: 'fundraiser',
    description: 'A supper cooked from the school garden, to pay for next year’s greenhouse.',
    // Registration needs an open event; the registrations step then moves it into the past.
    startsAt: getSeedTime(1, '17:30'),
    endsAt: getSeedTime(1, '20:30'),
    venue: 'Lincoln School Courtyard',
    address: '909 Sequoia Trail, Madison, WI',
    tiers: [
      {name: 'Supper', priceCents: 4000, goodsValueCents: 1800},
      {name: 'Garden friend', priceCents: 7500, goodsValueCents: 1800},
    ],
  },
};
