export const storage = { settings: { unindexed: ['dismissedIds'] } };
