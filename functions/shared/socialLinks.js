import { z } from 'zod';
import { httpsUrl } from './schemas.js';

export const MAX_SOCIAL_LINKS = 6;

/** Icons are Ionicons names. */
export const LINK_KINDS = {
  linkedin: { label: 'LinkedIn', icon: 'logo-linkedin', domains: ['linkedin.com', 'lnkd.in'] },
  x: { label: 'X', icon: 'logo-x', domains: ['x.com', 'twitter.com'] },
  instagram: { label: 'Instagram', icon: 'logo-instagram', domains: ['instagram.com'] },
  facebook: { label: 'Facebook', icon: 'logo-facebook', domains: ['facebook.com', 'fb.com'] },
  youtube: { label: 'YouTube', icon: 'logo-youtube', domains: ['youtube.com', 'youtu.be'] },
  github: { label: 'GitHub', icon: 'logo-github', domains: ['github.com'] },
  website: { label: 'Website', icon: 'globe-outline', domains: [] },
};

/** A link as people say it: "linkedin.com/in/ada". */
export const shortUrl = (url) =>
  url
    .trim()
    .replace(/^(https?:\/\/)?(www\.)?/i, '')
    .replace(/\/$/, '');

/** The kind follows from the host, so nobody has to pick one. Takes half-typed links too. */
export function linkKindOf(url) {
  const [host] = shortUrl(url)
    .toLowerCase()
    .split(/[/\\?#]/);
  const isUnder = (domain) => `.${host}`.endsWith(`.${domain}`);
  return (
    Object.keys(LINK_KINDS).find((kind) => LINK_KINDS[kind].domains.some(isUnder)) ?? 'website'
  );
}

const urlOrBlank = z
  .string()
  .transform((url) => url.trim() || null)
  .pipe(httpsUrl.nullable());

/** Takes `{ url }` rows and gives `{ kind, url }`, without the blank and repeated ones. */
export const socialLinks = z
  .array(z.object({ url: urlOrBlank }))
  .max(MAX_SOCIAL_LINKS, `Add at most ${MAX_SOCIAL_LINKS} links.`)
  .transform((rows) => [...new Set(rows.map(({ url }) => url).filter(Boolean))])
  .transform((urls) => urls.map((url) => ({ kind: linkKindOf(url), url })));
