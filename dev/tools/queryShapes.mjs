/** How an argument reads once it is part of a path. */
export const ARGUMENT = '{argument}';

/** Stands in for any argument: a query function may call, spread, index or print it. */
const anything = new Proxy(() => {}, {
  apply: () => anything,
  get(target, key) {
    if (key === Symbol.toPrimitive) return (hint) => (hint === 'string' ? ARGUMENT : 1);
    if (key === Symbol.iterator) return () => [anything].values();
    return key === 'length' ? 1 : anything;
  },
});

/** What a query function returns for all the arguments that it reads, and then for each subset. */
export function shapesOf(queryFunction) {
  const names = new Set();
  const whole = queryFunction(new Proxy({}, { get: (target, key) => names.add(key) && anything }));
  const subsets = [...names].reduce(
    (all, name) => all.flatMap((subset) => [subset, { ...subset, [name]: anything }]),
    [{}],
  );
  return subsets.reduce(
    (shapes, subset) => {
      try {
        return [...shapes, queryFunction(subset)];
      } catch (error) {
        // The function reached into an argument that this subset lacks, so that one is required.
        if (error instanceof TypeError) return shapes;
        throw error;
      }
    },
    [whole],
  );
}
