import fc from 'fast-check';

/** Checks a property on the same generated cases at every run. */
export const forAll = (...arbitrariesAndCheck) =>
  fc.assert(fc.property(...arbitrariesAndCheck), { seed: 2027, numRuns: 300 });

export const anyInstant = fc.integer({ min: Date.UTC(2023, 0), max: Date.UTC(2031, 0) });

export const anyDate = fc
  .integer({ min: 0, max: 40_000 })
  .map((days) => new Date(Date.UTC(1990, 0, days)).toISOString().slice(0, 10));
