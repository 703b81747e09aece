export const speakers = {
  imani: {
    name: 'Imani Carter',
    jobTitle: 'Chief Planner',
    company: 'City of Eastbridge',
    bio: 'Imani led the plan that took Eastbridge from six miles of bus lanes to sixty in four years. She started as a bus driver, and still takes the first run of every new route.',
  },
  alvaro: {
    name: 'Álvaro Núñez',
    jobTitle: 'Mobility Planner',
    company: 'Metro Transit',
    bio: "Álvaro runs Metro Transit's night-bus pilot, which now carries 4,000 shift workers a week.",
  },
  bea: {
    name: 'Bea Lindqvist',
    jobTitle: 'Director',
    company: 'Fjord Housing',
    bio: 'Bea has financed and finished 900 cooperative homes, most of them on land that nobody else bid for.',
  },
  rosa: {
    name: 'Rosa Delgado',
    jobTitle: 'Housing Planner',
    company: 'Bay County',
    bio: "Rosa wrote the county's backyard cottage rules and now helps homeowners use them.",
  },
  mei: {
    name: 'Mei Tanaka',
    jobTitle: 'GIS Lead',
    company: 'Metro Transit',
    bio: "Mei looks after Metro Transit's spatial data, and teaches planners to check their hunches against it.",
  },
  chloe: {
    name: 'Chloé Martin',
    jobTitle: 'Partner',
    company: 'Atelier Vert',
    bio: 'Chloé designs shade. Her studio has replaced the asphalt of thirty schoolyards with trees and rain gardens.',
  },
  yusuf: {
    name: 'Yusuf Demir',
    jobTitle: 'Resilience Officer',
    company: 'Port of Northshore',
    bio: 'Yusuf coordinates flood planning between the port, the city and the people who live beside both.',
  },
  wei: {
    name: '陈伟',
    jobTitle: 'Urban Designer',
    company: 'Harbor Studio',
    bio: 'Wei draws master plans by hand first, and leads the plan for the old cannery district.',
  },
};

// Keyed by event id, then by session id. `hours` is the start and end, in hours after the event starts.
export const sessionsByEvent = {
  'cities-forward': {
    welcome: { title: 'Coffee and welcome', hours: [0, 0.5], room: 'Foyer' },
    keynote: {
      title: 'Sixty miles of bus lanes in four years',
      description:
        'What Eastbridge did first, what it would skip next time, and how it kept the shopkeepers on side.',
      hours: [0.5, 1.5],
      room: 'Main hall',
      speakerIds: ['imani'],
      presentationUrl: 'https://slides.example/cities-forward/bus-lanes',
    },
    infill: {
      title: 'Four homes on a corner lot',
      description: 'The new infill rules, tested on three real sites and their budgets.',
      hours: [2, 3],
      room: 'Main hall',
      speakerIds: ['bea', 'rosa'],
      presentationUrl: 'https://slides.example/cities-forward/infill.pdf',
    },
    'night-buses': {
      title: 'Who rides the night bus?',
      description: 'A year of counts and interviews between midnight and five.',
      hours: [2, 3],
      room: 'Quay room',
      speakerIds: ['alvaro', 'mei'],
    },
    lunch: { title: 'Lunch', hours: [3.25, 4.5], room: 'Terrace' },
    mapping: {
      title: 'Workshop: map a ten-minute walk',
      description: 'Bring a laptop. No GIS experience is needed.',
      hours: [5, 7],
      room: 'Studio 2',
      speakerIds: ['mei'],
    },
    shade: {
      title: 'Shade is infrastructure',
      hours: [24.5, 25.5],
      room: 'Main hall',
      speakerIds: ['chloe'],
    },
    flooding: {
      title: 'A working port and higher water',
      hours: [26, 27],
      room: 'Main hall',
      speakerIds: ['yusuf'],
    },
    closing: {
      title: 'Closing panel: what we start on Monday',
      hours: [30.5, 32],
      room: 'Main hall',
      speakerIds: ['imani', 'bea', 'chloe'],
    },
  },
  'open-studio': {
    doors: { title: 'Doors open', hours: [0, 1], room: 'Front desk' },
    model: {
      title: 'A walk around the model',
      hours: [1, 3],
      room: 'Model room',
      speakerIds: ['wei'],
    },
    drawing: {
      title: 'Draw on the plan',
      hours: [3, 6],
      room: 'Long table',
      speakerIds: ['wei', 'chloe'],
    },
    review: { title: 'What we heard today', hours: [6, 7], room: 'Model room' },
  },
  'curb-workshop': {
    counting: {
      title: 'How to count a curb',
      hours: [0, 1],
      room: 'Library Hall',
      speakerIds: ['mei'],
      presentationUrl: 'https://slides.example/curb-workshop/counting',
    },
    fieldwork: { title: 'Fieldwork on Alder Street', hours: [1, 4], room: 'Outdoors' },
  },
};
