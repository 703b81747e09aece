import { useCallback } from 'react';
import { toast } from '../components';
import { useOnRefusal } from '../data';
import { useOpenLink } from '../store';

/** A queued change can be refused on any screen. A `quiet` one is shown by its own feature. */
export function useRefusalToasts() {
  const openLink = useOpenLink();
  useOnRefusal(
    useCallback(
      ({ quiet, refusal }) => {
        const action = { title: 'Review', onPress: () => openLink('/unsent') };
        if (!quiet) toast.show(`Not saved. ${refusal.message}`, { action });
      },
      [openLink],
    ),
  );
}
