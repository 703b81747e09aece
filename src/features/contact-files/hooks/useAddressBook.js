import { readAddressBook } from '@lapel/functions/shared/contact-files/readAddressBook';
import { runTaskInSlices } from '@lapel/functions/shared/tasks';
import { useMutation } from '@tanstack/react-query';
import { useDevice } from '../../../data';

/** Reads on request, so that the system's permission prompt follows the screen's explanation. */
export function useAddressBook() {
  const { addressBook } = useDevice();
  const { data, error, isPending, mutate } = useMutation({
    mutationFn: async () => runTaskInSlices(readAddressBook(await addressBook.read())),
    networkMode: 'always',
    gcTime: 0,
  });
  return { result: data, error, isReading: isPending, readContacts: () => mutate() };
}
