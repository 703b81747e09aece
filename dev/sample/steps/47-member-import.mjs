import { addDays, dateIn } from '../../../functions/shared/dates.js';
import { makers, northshore } from '../organizations.mjs';

// [name, email, memberNumber, tierId, daysUntilExpiry]
const NORTHSHORE_ROWS = [
  ['Beatriz Falcão', 'beatriz.falcao@riverside.example', '00702', 'professional', 140],
  ['Declan Moss', 'declan.moss@harbor.example', '00705', 'professional', 260],
  ['Hyun-woo Seo', 'hyunwoo.seo@college.example', '00711', 'student', 95],
  ['Marit Solheim', 'marit@lapel.example', '00714', 'professional', 200],
  ['Tendai Moyo', 'tendai.moyo@eastgate.example', '00720', 'free', 310],
];
const MAKERS_ROWS = [['Bilal Haddad', 'bilal@lapel.example', '00088', 'free', 180]];

function importRows({ run, now }, staffId, org, rows) {
  const today = dateIn(org.timezone, now);
  const members = rows.map(([name, email, memberNumber, tierId, daysUntilExpiry]) => ({
    name,
    email,
    memberNumber,
    tierId,
    expiryDate: addDays(today, daysUntilExpiry),
  }));
  return run(staffId, 'importMembers', { orgId: org.id, members });
}

export default async function addMemberOffers(sample) {
  await importRows(sample, 'nora', northshore, NORTHSHORE_ROWS);
  await importRows(sample, 'jurgen', makers, MAKERS_ROWS);
}
