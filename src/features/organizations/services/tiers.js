import { formatMoney } from '@lapel/functions/shared/money';

const PERIOD_NAMES = { 1: 'a month', 12: 'a year' };

/** "$95 a year", "€60 for 3 months" or "Free for a year". */
export function formatTierPrice({ price, periodMonths }, currency) {
  const periodName = PERIOD_NAMES[periodMonths];
  if (price === 0) return `Free for ${periodName ?? `${periodMonths} months`}`;
  return `${formatMoney(price, currency)} ${periodName ?? `for ${periodMonths} months`}`;
}

/** Options for a `SelectField`. */
export const buildTierOptions = (tiers, currency) =>
  tiers.map((tier) => ({
    value: tier.id,
    label: tier.name,
    hint: formatTierPrice(tier, currency),
  }));
