import { useEffect } from 'react';
import { useDevice, useServices } from '../data';
import { linkIn } from '@lapel/functions/shared/links';
import { useOpenLink } from '../store';

/**
 * Opens the links that the system delivers, at launch and while the app runs. The system keeps
 * reporting the launch link, so `isLaunchHandledRef` must outlive a change of user.
 */
export function useIncomingLinks(isLaunchHandledRef) {
  const { links } = useDevice();
  const { publicUrl } = useServices().settings;
  const openLink = useOpenLink();

  useEffect(() => {
    const onUrl = (url) => {
      const link = url && linkIn(url, publicUrl);
      if (link && !/^\/([?#]|$)/.test(link)) openLink(link);
    };
    if (!isLaunchHandledRef.current) Promise.resolve(links.initial()).then(onUrl);
    isLaunchHandledRef.current = true;
    return links.watch(onUrl);
  }, [isLaunchHandledRef, links, openLink, publicUrl]);
}
