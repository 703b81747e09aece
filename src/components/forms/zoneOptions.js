import {
  isTimeZone,
  offsetName,
  timeZoneNames,
  zoneAbbreviation,
} from '@lapel/functions/shared/dates';

// What people search for when it isn't the city that the zone is named after.
const ALSO_KNOWN_AS = {
  'Africa/Johannesburg': 'South Africa Cape Town',
  'America/Chicago': 'Central Dallas Houston Austin Minneapolis',
  'America/Denver': 'Mountain Salt Lake City',
  'America/Los_Angeles': 'Pacific San Francisco Diego Seattle Portland Las Vegas',
  'America/New_York': 'Eastern Washington Boston Atlanta Miami Philadelphia',
  'America/Sao_Paulo': 'Brazil Rio de Janeiro Brasilia',
  'America/Toronto': 'Eastern Montreal Ottawa',
  'Asia/Dubai': 'Abu Dhabi UAE',
  'Asia/Kolkata': 'India New Delhi Mumbai Bengaluru Chennai',
  'Asia/Shanghai': 'China Beijing Shenzhen',
  'Asia/Tokyo': 'Japan Osaka',
  'Australia/Sydney': 'Canberra',
  'Europe/Berlin': 'Germany Munich Frankfurt Hamburg',
  'Europe/London': 'UK United Kingdom Edinburgh Manchester',
  'Europe/Madrid': 'Spain Barcelona',
  'Europe/Paris': 'France',
  'Europe/Rome': 'Italy Milan',
  'Europe/Zurich': 'Switzerland Geneva',
  'Pacific/Auckland': 'New Zealand Wellington',
};

/** Every zone as a picker's option, with the current one even if it is an old alias. */
export function zoneOptions(current, instant) {
  const names = new Set([...timeZoneNames(), current].filter(isTimeZone));
  return [...names]
    .map((name) => {
      const places = name.replaceAll('_', ' ').split('/');
      const offset = offsetName(name, instant);
      const details = new Set([places[0], zoneAbbreviation(name, instant), offset]);
      return {
        value: name,
        label: places.at(-1),
        hint: [...details].join(' · '),
        keywords: ALSO_KNOWN_AS[name],
        offset,
      };
    })
    .sort((a, b) => (a.label < b.label ? -1 : 1));
}
