if (!process.env.SCREENS_PLAN) throw new Error('Run these with "npm test -- screens [area]".');

/** From run.mjs: the areas that were asked for (none means all), and their catalog entries. */
export const { areas, entries } = JSON.parse(process.env.SCREENS_PLAN);
