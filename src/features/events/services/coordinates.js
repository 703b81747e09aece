// Each pattern captures latitude, then longitude. A link's marker takes priority over its viewport.
const COORDINATE_PATTERNS = [
  // Plain text or a geo: URI.
  /^(?:geo:|\()?(-?\d+(?:\.\d+)?),\s*(-?\d+(?:\.\d+)?)\)?$/,
  // Google Maps place marker.
  /!3d(-?[\d.]+)!4d(-?[\d.]+)/,
  // Apple Maps or Google Maps query parameter.
  /[?&](?:coordinate|ll|q|query)=(-?[\d.]+)(?:,|%2C)(?:\+|%20)?(-?[\d.]+)/i,
  // Google Maps viewport center.
  /\/@(-?[\d.]+),(-?[\d.]+)/,
];

/** Returns `{ lat, lng }` from a map link or "lat, lng", or null if `text` has no valid pair. */
export function parseCoordinates(text) {
  const match = COORDINATE_PATTERNS.map((pattern) => pattern.exec(text.trim())).find(Boolean);
  if (!match) return null;
  const lat = Number(match[1]);
  const lng = Number(match[2]);
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}
