import { lapelDev } from '../lapelDev';

const record = (kind) => async () => {
  lapelDev.haptics.push(kind);
  return true;
};

export const haptics = {
  select: record('select'),
  success: record('success'),
  warning: record('warning'),
  error: record('error'),
};
