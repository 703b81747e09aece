import { imageLink } from '@lapel/functions/shared/links';
import { useWatch } from 'react-hook-form';
import { useCommand, useOnline, useOutbox } from '../../../data';

/** The server accepts only an uploaded photo, so `isBusy` also covers the upload of `form`'s photo. */
export function useGroupCommand(commandName, form) {
  const { run } = useCommand(commandName);
  const isOnline = useOnline();
  const photoUrl = useWatch({ control: form.control, name: 'photoUrl' });
  const isPhotoQueued = useOutbox().waiting.some(
    ({ command, input }) => command === 'uploadImage' && imageLink(input.id) === photoUrl,
  );
  return { run, isBusy: form.isSubmitting || (isPhotoQueued && isOnline) };
}
