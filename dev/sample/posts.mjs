import { getSampleImagePath } from './images.mjs';

const HOUSING_ISSUE = `
The council's infill rules took effect this month. We read all ninety pages so that you can read [our short guide](https://northshore.example/infill) instead.

## Three things to know

- Corner lots may hold **four homes**.
- No parking minimum near transit.
- Small projects skip design review.

[Zoning for beginners](/e/northshore/zoning-basics)

> The biggest change to our streets in forty years will come one lot at a time.

![Four homes on the lot that held one](${getSampleImagePath('housing-issue-figure')})

## What changes, lot by lot

Most of the city is zoned for one house on five thousand square feet. That stays legal, but it is no longer the only thing that is. The new limits depend on where a lot sits, and the permit desk expects corner lots to move first, because they already have two frontages and room for separate doors.

| Lot | Before | Now |
| --- | --: | --: |
| Mid-block | 1 | 2 |
| Corner | 1 | 4 |
| Near transit | 2 | 6 |

Height limits and tree rules have *not* changed. Several members have asked whether a garage conversion counts toward the total. It does, and so does a backyard cottage built under the county's older rules.

## What it means for small practices

Projects of this size rarely carry a planner's fee, so the work will be in pattern books and pre-approved plans more than in single applications. The city wants twelve such plans on file by next summer and will pay for the first six. Priya Sharma, who wrote the county's cottage rules, suggests starting with the utility connections, which sank a third of the early applications there.

### Three projects to visit

1. **Alder Court**, by Fjord Housing: six homes around a shared garden.
2. **The Stair House**, by Studio Nova: one stair, and windows on both sides.
3. **Cannery Row**, by Lantern Homes: mass timber on a very narrow lot.

## From the permit desk

Bilal Haddad has reviewed the first forty applications. Most were approved in under three weeks, and nearly all of the rest stalled on the same two drawings: a site plan that shows where the trash carts go, and a section through the shared stair. Bring both to the first meeting and you will save a month.

He also asks us to stop calling these projects small. Forty applications add up to 131 homes, which is more than the city's largest apartment building delivered last year.

## Members in the news

Chloé Martin's schoolyard forest won a state design award. Mei Tanaka published stop-level ridership for every bus route back to 2019, free for anyone to use. And Cora Singh's students have mapped every vacant corner lot within a ten-minute walk of frequent transit. There are 212 of them.

Next month we look at street trees. Send your photos and questions to editor@northshore.example.
`;

// `daysAgo` sets `publishedAt`, `inDays` sets `scheduledAt`, and a post with neither is a draft.
export const northshorePosts = {
  'early-bird': {
    title: 'Early-bird tickets close Friday',
    body: 'Members save $40 on Cities Forward until Friday at midnight. Two workshops are nearly full.\n\nIf your employer is paying, register now and forward the receipt.',
    eventId: 'cities-forward',
    author: 'tomas',
    daysAgo: 0.01,
    pinned: true,
  },
  'housing-newsletter': {
    type: 'newsletter',
    title: 'The housing issue',
    coverUrl: getSampleImagePath('housing-issue-cover'),
    body: HOUSING_ISSUE,
    isPublic: true,
    sendEmail: true,
    daysAgo: 1,
  },
  'board-nominations': {
    title: 'Board nominations are open',
    body: 'Three seats are up this year. Any member in good standing may run, and we would especially like to hear from people in their first ten years of practice.\n\nSend 200 words to board@northshore.example by the end of the month.',
    audience: 'members',
    daysAgo: 3,
  },
  'getting-there': {
    title: 'Getting to Cities Forward',
    body: 'Doors open at 8:15. The Quay Street garage is closed for repairs, so take the **number 7** or use the guarded bike racks by the east entrance.\n\nYour ticket is in the app and works without a signal.',
    audience: 'event:cities-forward',
    author: 'tomas',
    daysAgo: 4,
  },
  mentors: {
    title: 'Meet your mentor',
    body: 'Matches for this term have gone out. Say hello this week, and aim for one coffee a month.',
    audience: 'tier:student',
    daysAgo: 9,
  },
  'streets-issue': {
    type: 'newsletter',
    title: 'The safer streets issue',
    coverUrl: getSampleImagePath('streets-issue-cover'),
    body: 'Six intersections were rebuilt last year, and injuries at them fell by half. We asked the engineers what they would do differently.\n\n## What worked\n\n- Tighter corners, which slowed turning drivers.\n- A seven-second head start for people on foot.\n\nSee them for yourself:\n\n[Safer streets walking tour](/e/northshore/walking-tour)',
    daysAgo: 32,
  },
  'new-office': {
    title: 'We have moved to Cannery Wharf',
    body: 'The office is now above the Boathouse. Members may book the meeting room at no charge: call [202 555 0100](tel:+12025550100).',
    daysAgo: 45,
  },
  'waterfront-issue': {
    type: 'newsletter',
    title: 'The waterfront issue',
    coverUrl: getSampleImagePath('waterfront-issue-cover'),
    body: 'The port expects two feet of higher water within the life of its new piers. This issue looks at who is planning for it, and who is paying.\n\n> A seawall is a promise that someone else has to keep.',
    daysAgo: 64,
  },
  'trees-issue': {
    type: 'newsletter',
    title: 'The street trees issue',
    body: 'A bus stop in full sun can be **fifteen degrees** hotter than one under a plane tree.\n\n[Cities Forward](/e/northshore/cities-forward)\n\nLucía Ferreira measured all 412 of ours.',
    sendEmail: true,
  },
  'awards-shortlist': {
    title: 'The awards shortlist',
    body: 'Fifteen plans made the list this year. The winners will be named at dinner.',
    eventId: 'awards-dinner',
    inDays: 5,
  },
};

export const makersPosts = {
  'new-bandsaw': {
    title: 'The new bandsaw is here',
    body: 'Take the ten-minute introduction on Tuesday before you use it.',
    author: 'jurgen',
    daysAgo: 2,
  },
};
