// Ada's contacts. An id that is a sample uid takes its name and job from that person. `metDaysAgo`,
// `followUpInDays` and each note's first element count days from today.

const MIXER = { metAt: "Members' mixer", metAtEventId: 'members-mixer', metDaysAgo: 27 };
const WORKSHOP = { metAt: 'Curb data workshop', metAtEventId: 'curb-workshop', metDaysAgo: 62 };
const SUMMIT = { metAt: 'Regional rail summit', metDaysAgo: 140 };

export const sampleContacts = {
  alvaro: {
    ...MIXER,
    stage: 'followUp',
    tags: ['transit', 'possible speaker'],
    followUpInDays: -2,
    notes: [
      [
        8,
        'call',
        'Send the bus-lane study. He presents to council next month and wants before-and-after figures.',
      ],
      [27, 'meeting', 'Runs the night-bus pilot. Cycles everywhere.'],
    ],
  },
  mei: {
    ...WORKSHOP,
    stage: 'engaged',
    favorite: true,
    tags: ['transit', 'data'],
    followUpInDays: 0,
    notes: [
      [3, 'note', 'Introduce to our GIS team'],
      [62, 'meeting', 'Has stop-level bus boardings back to 2019, and can share them.'],
    ],
  },
  bea: {
    ...MIXER,
    stage: 'engaged',
    favorite: true,
    tags: ['client', 'housing'],
    keepInTouchDays: 30,
    notes: [
      [
        5,
        'meeting',
        'Walked the Alder Street site. She wants a parking study before the board meets.',
      ],
      [27, 'note', 'Looking for land within five minutes of a frequent bus.'],
    ],
  },
  bilal: { ...WORKSHOP, tags: ['data'] },
  chloe: {
    ...MIXER,
    tags: ['partner'],
    notes: [[26, 'note', 'Keen to team up on the school streets bid.']],
  },
  colm: {
    metDaysAgo: 210,
    stage: 'closed',
    notes: [[190, 'call', 'Quay Street survey delivered and paid.']],
  },
  cora: {
    ...MIXER,
    tags: ['hiring'],
    keepInTouchDays: 91,
    notes: [[20, 'call', 'Two second-years want summer placements.']],
  },
  lukasz: {
    ...SUMMIT,
    tags: ['transit', 'possible speaker'],
    stage: 'followUp',
    followUpInDays: 6,
  },
  nia: {
    ...WORKSHOP,
    tags: ['partner'],
    stage: 'engaged',
    notes: [[40, 'meeting', 'Will audit our floating bus stop design.']],
  },
  maria: { metDaysAgo: 95 },
  soren: { ...MIXER, tags: ['cycling'] },
  wei: { metDaysAgo: 400, favorite: true },
  'hanna-mueller': {
    ...SUMMIT,
    name: 'Hanna Müller',
    jobTitle: 'Network Planner',
    company: 'Rheinland Verkehr',
    emails: ['hanna@rheinland-verkehr.example'],
    phones: ['+49 30 23125 118', '+49 30 23125 100'],
    urls: ['https://rheinland-verkehr.example'],
    tags: ['transit'],
    notes: [
      [140, 'meeting', 'Rebuilt their night network around one timed transfer. Offered a tour.'],
    ],
  },
  'grace-obi': {
    name: 'Grace Obi',
    jobTitle: 'Principal',
    company: 'Alder Street Elementary',
    emails: ['grace@alderstreet.example'],
    phones: ['(202) 555-0134'],
    tags: ['client'],
    stage: 'engaged',
    metDaysAgo: 75,
    notes: [
      [12, 'call', 'Drop-off is calmer since the trial began. Parents ask for a second crossing.'],
    ],
  },
  'theo-baptiste': {
    name: 'Theo Baptiste',
    jobTitle: 'Owner',
    company: 'Wharf Cargo Bikes',
    phones: ['(202) 555-0167'],
    tags: ['cycling'],
    metAt: 'Saturday market',
    metDaysAgo: 2,
  },
};
