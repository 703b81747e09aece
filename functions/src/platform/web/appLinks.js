import { CLAIMED_PREFIXES } from '../../../shared/links.js';
import { notFoundPage } from './webPage.js';

const json = (value) => ({
  type: 'application/json',
  headers: { 'Cache-Control': 'public, max-age=3600' },
  body: JSON.stringify(value),
});

export function appleAppLinks(request, { settings: { iosAppId } }) {
  if (!iosAppId) return notFoundPage();
  const components = CLAIMED_PREFIXES.map((prefix) => ({ '/': `${prefix}*` }));
  return json({ applinks: { details: [{ appIDs: [iosAppId], components }] } });
}

export function androidAppLinks(request, { settings: { androidPackage, androidFingerprints } }) {
  if (!androidPackage) return notFoundPage();
  return json([
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: androidPackage,
        sha256_cert_fingerprints: androidFingerprints,
      },
    },
  ]);
}
