// Brackets end the label of a geo: link, and encodeURIComponent leaves them alone.
const encode = (text) => encodeURIComponent(text).replaceAll('(', '%28').replaceAll(')', '%29');

/** The link that shows a place in the system's maps app: a pin if it has coordinates. */
export function mapUrl({ name, address, lat, lng }, platform) {
  const pin = Number.isFinite(lat) && Number.isFinite(lng) ? `${lat},${lng}` : null;
  const label = encode((pin ? name || address : address || name) ?? '');
  if (platform === 'android') return pin ? `geo:${pin}?q=${pin}(${label})` : `geo:0,0?q=${label}`;
  return `https://maps.apple.com/?q=${label}${pin ? `&ll=${pin}` : ''}`;
}
