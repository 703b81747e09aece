import { DAY, HOUR, MINUTE } from '../../functions/shared/dates.js';
import { sampleCardSettings } from './cards.mjs';

// A message is `[senderId, ageMs, text, options]`, oldest first. `options.replyToIndex` is an index
// into the same list. Ada has read all but the last `unreadCount` messages.

export const directChats = [
  {
    peerId: 'mei',
    unreadCount: 2,
    messages: [
      ['ada', DAY + HOUR, 'Great to meet you at the mixer. Is the stop-level data public yet?'],
      ['mei', DAY, 'It went up this week: https://metro.example/stops'],
      ['mei', 32 * MINUTE, 'Coming to our night bus session?'],
      ['ada', 31 * MINUTE, "Yes, it's on my agenda", { replyToIndex: 2 }],
      ['mei', 29 * MINUTE, 'Wrong file, sorry', { isDeleted: true }],
      ['mei', 27 * MINUTE, 'Our new network map', { hasPhoto: true }],
      ['mei', 20 * MINUTE, 'See you by the registration desk'],
    ],
  },
  {
    peerId: 'alvaro',
    unreadCount: 0,
    messages: [
      [
        'ada',
        3 * DAY + HOUR,
        'Could you send me your details? I want to introduce you to our bus team.',
      ],
      ['alvaro', 3 * DAY + MINUTE, 'Of course. Mornings are best for a call.'],
      ['alvaro', 3 * DAY, '', { hasCard: true }],
    ],
  },
  {
    peerId: 'bea',
    unreadCount: 0,
    messages: [
      ['bea', 12 * DAY + 2 * HOUR, 'Do you know who handles parking waivers at the city?'],
      ['ada', 12 * DAY + HOUR, 'Try Bilal Haddad. He is in the directory and answers quickly.'],
      ['bea', 12 * DAY, 'Thanks, that helps a lot'],
    ],
  },
];

export const groups = [
  {
    id: 'transit-committee',
    name: 'Transit Committee',
    memberIds: ['ada', 'mei', 'alvaro', 'soren', 'lukasz', 'maria'],
    unreadCount: 0,
    messages: [
      ['soren', 2 * DAY + HOUR, 'Council moved the bus lane hearing to the 14th.'],
      ['soren', 2 * DAY + HOUR - MINUTE, 'That gives us one more week for the comment letter.'],
      ['maria', 2 * DAY, 'The regional board can co-sign if we see it by Friday.'],
      ['lukasz', DAY + 3 * HOUR, 'Shall we meet Thursday at noon to go through it?'],
      ['mei', DAY + 2 * HOUR, 'Works for me. I can book our map room.', { replyToIndex: 3 }],
      ['alvaro', DAY + 2 * HOUR - MINUTE, 'Same here 👍'],
      ['ada', DAY, "I'll bring the draft"],
    ],
  },
  {
    id: 'mentoring-circle',
    name: 'Mentoring Circle',
    memberIds: ['cora', 'nora', 'ada', 'jo', 'lucia'],
    unreadCount: 1,
    isMuted: true,
    messages: [
      ['cora', 6 * DAY, 'Welcome, everyone. Portfolio reviews start next month.'],
      ['jo', 5 * DAY, 'Thank you! Is a studio project enough, or should I bring work samples too?'],
    ],
  },
];

export const rooms = [
  {
    eventId: 'cities-forward',
    unreadCount: 1,
    messages: [
      ['tomas', DAY, 'Welcome to the room. Ask us anything about the two days.'],
      ['priya', 4 * HOUR, 'Is there bike parking at the venue?'],
      ['tomas', 3 * HOUR, 'Yes, covered racks by the east entrance.', { replyToIndex: 1 }],
      ['ada', 2 * HOUR, 'Anyone up for dinner after day one?'],
      ['chloe', 2 * HOUR - 5 * MINUTE, 'Count me in'],
      ['nora', 42 * MINUTE, 'Doors open at 8:15'],
    ],
  },
  {
    eventId: 'members-mixer',
    unreadCount: 0,
    messages: [
      ['nora', 26 * DAY, 'Thanks for coming, all. A gray scarf is waiting at the office.'],
    ],
  },
];

export const cardSnapshot = {
  name: 'Álvaro Núñez',
  photoUrl: null,
  pronouns: 'he/him',
  jobTitle: 'Mobility Planner',
  company: 'Metro Transit',
  emails: ['alvaro@metrotransit.example'],
  phones: ['+1 202 555 0173'],
  website: 'https://alvaro.example',
  socialUrls: [],
  design: sampleCardSettings.alvaro.design,
  accent: sampleCardSettings.alvaro.accent,
};
