import {
  useContext,
  useEffect,
  useEffectEvent,
  useId,
  useLayoutEffect,
  useState,
  useSyncExternalStore,
} from 'react';
import { Platform } from 'react-native';
import { FADE_MS } from '../../theme';
import { LayersContext } from './context';

// iOS reports a dismissal, except of a modal that it declined to present. Android reports none, and
// ignores a request for the keyboard until the app's window has regained focus.
const DISMISSAL_TIMEOUT_MS = Platform.select({ ios: 500, android: 100, default: 0 });

/** Takes a modal through waiting its turn, showing, fading out and being dismissed. */
export function useLayer({ visible, isDialog, onClosed }) {
  const id = useId();
  const layers = useContext(LayersContext);
  const layer = useSyncExternalStore(layers.subscribe, () => layers.find(id));
  const isOnTop = useSyncExternalStore(layers.subscribe, () => layers.topId() === id);
  const [fadedLayer, setFadedLayer] = useState(null);

  function onDismiss() {
    layers.remove(id);
    onClosed?.();
  }

  const onFaded = useEffectEvent(() => {
    if (DISMISSAL_TIMEOUT_MS > 0) setFadedLayer(layer);
    else onDismiss();
  });

  const onOverdue = useEffectEvent(onDismiss);

  // A layout effect, so that a modal which opens in the same update finds this one leaving.
  useLayoutEffect(() => {
    if (!visible && layers.find(id)) layers.leave(id);
  }, [visible, layers, id]);

  useEffect(
    () => (visible ? layers.enter({ id, isDialog }) : undefined),
    [visible, layers, id, isDialog],
  );

  useEffect(() => {
    if (!layer?.isLeaving) return undefined;
    const timer =
      layer === fadedLayer
        ? setTimeout(() => onOverdue(), DISMISSAL_TIMEOUT_MS)
        : setTimeout(() => onFaded(), FADE_MS);
    return () => clearTimeout(timer);
  }, [layer, fadedLayer]);

  useEffect(() => () => layers.remove(id), [layers, id]);

  return {
    id,
    isOnTop,
    isMounted: Boolean(layer),
    isPresented: layer !== fadedLayer,
    isLeaving: Boolean(layer?.isLeaving),
    onDismiss,
  };
}
