import { getSampleImagePath } from './images.mjs';

const buildFreeTicket = (quantity, fields) => ({
  id: 'standard',
  name: 'Standard',
  quantity,
  ...fields,
});

const LIBRARY = { venueName: 'Library Hall', address: '14 Alder Street, Northshore' };
const BOATHOUSE = { venueName: 'The Boathouse', address: '3 Cannery Wharf, Northshore' };

// `inDays` counts from today. The event with no `hours` is in progress whenever the sample loads.
export const northshoreEvents = {
  'cities-forward': {
    title: 'Cities Forward',
    coverUrl: getSampleImagePath('cities-forward-cover'),
    description:
      'Two days of talks and workshops on how mid-sized cities move, house and shade their people.\n\nLunch is included on both days. The hall is step-free, and the main stage is captioned.',
    tags: ['Transport', 'Housing', 'Climate'],
    inDays: 8,
    days: 2,
    hours: ['09:00', '17:00'],
    venueName: 'Harbor Convention Center',
    address: '200 Quay Street, Northshore',
    lat: 47.6114,
    lng: -122.3493,
    capacity: 600,
    openToGuests: true,
    ticketTypes: [
      { id: 'member', name: 'Member', price: 12000, quantity: 400, membersOnly: true },
      { id: 'standard', name: 'Standard', price: 16000, quantity: 200 },
      { id: 'student', name: 'Student', quantity: 4 },
    ],
  },
  'open-studio': {
    title: 'Open studio day',
    description: 'Drop in to see the cannery district plan take shape, and draw on it yourself.',
    tags: ['Urban design', 'Engagement'],
    venueName: 'Harbor Studio',
    address: '41 Cannery Wharf, Northshore',
    ticketTypes: [buildFreeTicket(60)],
  },
  'walking-tour': {
    title: 'Safer streets walking tour',
    coverUrl: getSampleImagePath('walking-tour-cover'),
    description:
      'Two miles and six rebuilt intersections, with the engineers who rebuilt them. We go in any weather, at a pace that suits wheelchairs.',
    tags: ['Transport', 'Public space', 'Road safety'],
    inDays: 13,
    hours: ['18:00', '20:00'],
    venueName: 'Market Square',
    address: 'Market Street at 2nd Avenue, Northshore',
    openToGuests: true,
    ticketTypes: [buildFreeTicket(18)],
  },
  'zoning-basics': {
    title: 'Zoning for beginners',
    description: 'Bring your lunch and learn to read a zoning map, a use table and a staff report.',
    tags: ['Housing', 'Zoning'],
    inDays: 28,
    hours: ['12:30', '13:45'],
    ...LIBRARY,
    ticketTypes: [buildFreeTicket(80)],
  },
  'awards-dinner': {
    title: 'Annual awards dinner',
    description: "Three courses, five awards and the year's best plans on the walls.",
    tags: ['Urban design', 'Policy'],
    inDays: 37,
    hours: ['19:00', '22:30'],
    ...BOATHOUSE,
    ticketTypes: [{ id: 'standard', name: 'Dinner', price: 6500, quantity: 140 }],
  },
  'young-planners': {
    title: "Young planners' night",
    description: 'Ten-minute conversations with people who hire, followed by pizza.',
    tags: ['Mentoring', 'Careers'],
    inDays: 50,
    hours: ['18:30', '21:00'],
    venueName: 'Northshore College',
    address: '900 College Way, Northshore',
    ticketTypes: [buildFreeTicket(50, { membersOnly: true })],
  },
  'members-mixer': {
    title: "Members' mixer",
    description: 'An evening with no slides. Bring a colleague who ought to join.',
    tags: ['Careers'],
    inDays: -27,
    hours: ['18:00', '21:00'],
    ...BOATHOUSE,
    ticketTypes: [buildFreeTicket(120)],
  },
  'curb-workshop': {
    title: 'Curb data workshop',
    description: 'Count, map and price one block of curb in an afternoon.',
    tags: ['Transport', 'Open data'],
    inDays: -62,
    hours: ['13:00', '17:00'],
    ...LIBRARY,
    ticketTypes: [{ id: 'standard', name: 'Standard', price: 3000, quantity: 30 }],
  },
  'street-trees': {
    title: 'Street trees field day',
    description: 'Soil, species and shade, seen from the sidewalk.',
    tags: ['Climate', 'Parks'],
    inDays: 64,
    hours: ['10:00', '14:00'],
    venueName: 'Alder Bay Park',
    address: '1 Shore Road, Alder Bay',
    draft: true,
    ticketTypes: [],
  },
};

export const makersEvents = {
  'repair-cafe': {
    title: 'Repair café',
    description: 'Bring one broken thing. We have the tools, the solder and the cake.',
    tags: ['Repair', 'Electronics', 'Cycling'],
    inDays: 10,
    hours: ['15:00', '19:00'],
    venueName: 'The workshop',
    address: 'Werkhof 7, Berlin',
    openToGuests: true,
    ticketTypes: [buildFreeTicket(40)],
  },
};
