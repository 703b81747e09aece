import { useContext, useSyncExternalStore } from 'react';
import { LayersContext, OpenDialogContext } from './context';
import ToastHost from './ToastHost';

/** Draws the open dialog and the toast while its layer is on top. The root has no `layerId`. */
export default function Outlet({ layerId }) {
  const { subscribe, topId } = useContext(LayersContext);
  const dialog = useContext(OpenDialogContext);
  const hostsDialog = useSyncExternalStore(
    subscribe,
    () => topId((layer) => !layer.isDialog) === layerId,
  );
  const hostsToast = useSyncExternalStore(subscribe, () => topId() === layerId);
  return (
    <>
      {hostsDialog && dialog}
      {hostsToast && <ToastHost position={layerId ? 'top' : 'bottom'} />}
    </>
  );
}
