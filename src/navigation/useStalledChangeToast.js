import { useEffect } from 'react';
import { toast } from '../components';
import { useHasStalledOperation } from '../data';
import { useOpenLink } from '../store';

/** Shows one toast when the outbox stalls, and one at each launch until it recovers. */
export function useStalledChangeToast() {
  const hasStalledOperation = useHasStalledOperation();
  const openLink = useOpenLink();

  useEffect(() => {
    if (!hasStalledOperation) return;
    toast.show("A change hasn't gone through yet. It's safe on this phone.", {
      action: { title: 'Review', onPress: () => openLink('/unsent') },
    });
  }, [hasStalledOperation, openLink]);
}
