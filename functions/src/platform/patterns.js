const WILDCARD = /^(?::(\w+)|\{(\w+)\})$/;

/** The name in ':token' or '{uid}', or undefined for a fixed segment. */
export const wildcardIn = (segment) => segment.match(WILDCARD)?.slice(1).find(Boolean);

/** The values that a path gives a pattern's wildcards, or null if it doesn't fit. */
export function matchPath(pattern, path) {
  const wanted = pattern.split('/');
  const given = path.split('/');
  if (wanted.length !== given.length) return null;
  const params = {};
  for (const [index, segment] of wanted.entries()) {
    const name = wildcardIn(segment);
    if (name && given[index]) params[name] = given[index];
    else if (segment !== given[index]) return null;
  }
  return params;
}
