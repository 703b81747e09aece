import fc from 'fast-check';

// One seed for every property test, so that a failure repeats. SEED=n tries other inputs.
fc.configureGlobal({ seed: Number(process.env.SEED ?? 1) });
