import { mapUrl } from '../../src/device/mapUrl';
import { lapelDev } from '../lapelDev';
import { showSystemSheet } from './systemSheet';

async function open(url) {
  lapelDev.opened.push(url);
  const action = { label: 'Open', href: url, target: '_blank', rel: 'noreferrer' };
  showSystemSheet({ name: 'Open in another app', lines: [url], action });
}

async function openSettings() {
  lapelDev.opened.push('app-settings:');
  const hint = "In a browser, permissions are behind the icon beside the page's address.";
  showSystemSheet({ name: 'Settings', lines: [hint] });
}

export function createLinks() {
  const { pathname, search, hash } = window.location;
  const launchLink = pathname + search + hash;
  const watchers = new Set();
  lapelDev.openLink = (url) => watchers.forEach((onLink) => onLink(url));

  return {
    async initial() {
      // A reload is then a plain launch, as on a phone.
      window.history.replaceState(null, '', '/');
      return pathname === '/' ? null : launchLink;
    },
    watch(onLink) {
      watchers.add(onLink);
      return () => watchers.delete(onLink);
    },
    open,
    openMap: (place) => open(mapUrl(place, 'web')),
    openSettings,
  };
}
