import { useDialogs } from '../../../components';

/** Publishing is irreversible: a published event can be cancelled, but not return to a draft. */
export function useConfirmPublish() {
  const { confirm } = useDialogs();
  return ({ openToGuests }) =>
    confirm({
      title: 'Publish this event?',
      message: openToGuests
        ? 'Members, and anyone with its link, will be able to see it and register.'
        : 'Members will be able to see it and register.',
      action: 'Publish now',
      cancel: 'Not yet',
    });
}
