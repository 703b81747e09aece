import { useEffect } from 'react';
import { useDevice, useServices } from '../data';
import { linkIn } from '@lapel/functions/shared/links';
import { useOpenLink } from '../store';

// The system goes on reporting the launch link, which must not open again for the next person.
const launched = new WeakSet();

/** Passes on the links that the system hands to the app, at launch and while it runs. */
export function useIncomingLinks() {
  const { links } = useDevice();
  const { publicUrl } = useServices().settings;
  const openLink = useOpenLink();

  useEffect(() => {
    const onUrl = (url) => {
      const link = url && linkIn(url, publicUrl);
      if (link && !/^\/([?#]|$)/.test(link)) openLink(link);
    };
    if (!launched.has(links)) Promise.resolve(links.initial()).then(onUrl);
    launched.add(links);
    return links.watch(onUrl);
  }, [links, openLink, publicUrl]);
}
