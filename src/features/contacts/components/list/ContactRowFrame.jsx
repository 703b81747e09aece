import { memo } from 'react';
import { Row, SelectionMark } from '../../../../components';

/** `isSelected` is undefined outside selection mode. Other props go to `Row`. */
function ContactRowFrame({ avatar, isFavorite, isSelected, ...props }) {
  const isSelecting = isSelected !== undefined;
  return (
    <Row
      testID="contact-row"
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      accessibilityHint={isFavorite ? 'Favorite' : undefined}
      leading={
        <>
          {isSelecting && <SelectionMark isSelected={isSelected} />}
          {avatar}
        </>
      }
      {...props}
    />
  );
}

export default memo(ContactRowFrame);
