import { useDevice } from '../data';
import { toast } from './toast';

/** Returns `copyText(text, confirmation)`, which reports its success or failure in a toast. */
export function useCopyText() {
  const { clipboard } = useDevice();
  return async function copyText(text, confirmation = 'Copied.') {
    try {
      await clipboard.copy(text);
      toast.show(confirmation);
    } catch (error) {
      toast.error(error);
    }
  };
}
