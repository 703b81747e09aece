import { Button } from '../../../components';
import { useSharingControls } from '../hooks/useSharingControls';

export default function SharingButton({ holder }) {
  const { stopSharing, resumeSharing, isBusy } = useSharingControls();
  if (holder.status === 'stopped') {
    return (
      <Button
        kind="tinted"
        size="small"
        title="Share again"
        label={`Share again with ${holder.name}`}
        busy={isBusy}
        onPress={() => resumeSharing(holder)}
      />
    );
  }
  return (
    <Button
      kind="neutral"
      size="small"
      title="Stop sharing"
      label={`Stop sharing with ${holder.name}`}
      busy={isBusy}
      onPress={() => stopSharing(holder)}
    />
  );
}
