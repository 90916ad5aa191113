import {cfpRoutes} from '../../../domain/api/callForPapers';
import {decisionRoutes} from '../../../domain/api/decisions';
import {organizationRoutes} from '../../../domain/api/organizations';
import {reviewRoutes} from '../../../domain/api/reviews';
import {buildRoutePath} from '../../../domain/api/route';
import {speakerPortalRoutes} from '../../../domain/api/speakerPortal';
import {getSeedTime, type SeedContext} from './seedContext';
import {renderSlideDeck} from './slides';

const CRITERIA = [
  {name: 'Relevance', maxScore: 5},
  {name: 'Evidence', maxScore: 5},
  {name: 'Clarity', maxScore: 5},
];

/** `scores` has one list per reviewer; the test login's comes last, so that some abstracts are left for it. */
const ABSTRACTS = [
  {
    title: 'Beavers as stormwater engineers',
    scores: [
      [5, 5, 4],
      [5, 5, 5],
      [4, 5, 5],
    ],
    comment: 'Real numbers and a story people will retell.',
    body: 'Our township spent $14,000 a year removing beaver dams. Three years ago we installed two pond levelers instead, and peak flow at the county road fell by a third.\n\nI’ll show the gauge data, the $900 parts list, and how we won over the highway department.',
  },
  {
    title: 'Teaching teens to run a sampling crew',
    scores: [
      [5, 4, 4],
      [4, 3, 5],
    ],
    comment: 'Useful to every group that is short of volunteers.',
    body: 'Half of our 22 monitoring sites are now run by high school students, who train their own successors. Their duplicate samples agree as closely as the adults’.\n\nYou’ll leave with our four-week training plan and the permission form that our insurer accepted.',
  },
  {
    title: 'Finding failed septic systems with a $40 test',
    scores: [
      [4, 5, 4],
      [3, 3, 3],
      [5, 4, 4],
    ],
    comment: 'Strong method. Ask how they handled false positives.',
    body: 'Laundry brighteners glow under ultraviolet light. With cotton pads and a handheld lamp we traced the bacteria in Mill Creek to five properties in a single summer, and four have since been repaired.',
  },
  {
    title: 'A rain garden on every block',
    scores: [
      [4, 3, 4],
      [4, 2, 4],
    ],
    comment: 'Pleasant, but I would like to see runoff measurements.',
    body: 'Block captains, a shared sod cutter and one bulk plant order gave our neighborhood 61 rain gardens in two springs. This talk covers what survived, what didn’t, and who does the weeding.',
  },
  {
    title: 'What anglers know that our sensors miss',
    scores: [[4, 3, 5]],
    comment: 'A fresh angle that would suit the Community track.',
    body: 'We asked 80 trout anglers to mark warm, silty and weedy reaches on a paper map. They found two tile outlets and a thermal discharge that ten years of fixed stations had missed.',
  },
  {
    title: 'Our new donor platform: a product tour',
    scores: [
      [1, 1, 3],
      [2, 1, 2],
      [1, 0, 3],
    ],
    comment: 'This reads as a sales pitch.',
    body: 'See how our all-in-one subscription helps conservation groups to engage supporters, with a live walk through the dashboard and a discount for attendees.',
  },
];

async function seedAbstracts({
  logins: {owner, reviewer, attendee},
  guests,
  events: {conference},
}: SeedContext): Promise<void> {
  const params = {id: conference.id};
  const reviewers = [...guests.slice(-2), reviewer];
  const authors = guests.slice(2, 2 + ABSTRACTS.length).with(1, attendee);
  await owner.callRoute(cfpRoutes.saveCfp, {
    params,
    body: {
      description:
        'We keep the last afternoon open for late-breaking talks of 20 minutes. Tell us about something you tried this year, and what you measured. First-time speakers are especially welcome.',
      deadline: getSeedTime(1, '23:59'),
      criteria: CRITERIA,
    },
  });
  for (const {user} of reviewers) {
    await owner.callRoute(organizationRoutes.createMembership, {
      params: {id: conference.orgId},
      body: {email: user.email ?? '', role: 'reviewer', eventId: conference.id},
    });
  }
  const abstractIds = [];
  for (const [index, {title, body, scores, comment}] of ABSTRACTS.entries()) {
    const {id} = await (authors[index] ?? attendee).callRoute(cfpRoutes.createAbstract, {
      params,
      body: {title, body},
    });
    abstractIds.push(id);
    for (const [reviewerIndex, values] of scores.entries()) {
      await reviewers[reviewerIndex]?.callRoute(reviewRoutes.saveReview, {
        params: {id},
        body: {
          scores: Object.fromEntries(
            CRITERIA.map(({name}, criterionIndex) => [name, values[criterionIndex] ?? 0]),
          ),
          comment: reviewerIndex === 0 ? comment : '',
        },
      });
    }
  }
  await owner.callRoute(decisionRoutes.saveDecisions, {
    params,
    body: {abstractIds: abstractIds.slice(0, 1), decision: 'accepted'},
  });
}

async function seedSlides({logins: {speaker}}: SeedContext): Promise<void> {
  const {
    items: [portal],
  } = await speaker.callRoute(speakerPortalRoutes.listOwnSpeakers, {});
  const session = portal?.sessions[0];
  if (portal && session) {
    const deck = await renderSlideDeck(session.title, [
      'One drop: 2,300 miles and ten states',
      '140 volunteer groups, one protocol',
      'Start with the creek behind your house',
    ]);
    const form = new FormData();
    form.append('file', new Blob([new Uint8Array(deck)]), 'slides.pdf');
    await speaker.request(
      'put',
      buildRoutePath(speakerPortalRoutes.uploadSlides, {params: {id: portal.id, sessionId: session.id}}),
      form,
    );
  }
}

export async function seedCallForPapers(seed: SeedContext): Promise<void> {
  await Promise.all([seedAbstracts(seed), seedSlides(seed)]);
}
