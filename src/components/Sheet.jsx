import { memo } from 'react';
import Overlay from './Overlay';
import SheetPanel from './overlays/SheetPanel';

// A closing sheet keeps what it last showed, although its owner may have cleared that already.
const HeldPanel = memo(SheetPanel, (_previous, next) => !next.visible);

export default function Sheet({ visible, title, isDialog, onClose, onClosed, ...panel }) {
  const close = () => onClose();
  return (
    <Overlay
      visible={visible}
      label={title ?? 'Options'}
      rise={160}
      isDialog={isDialog}
      onClose={close}
      onClosed={onClosed}
    >
      <HeldPanel visible={visible} title={title} onClose={close} {...panel} />
    </Overlay>
  );
}
