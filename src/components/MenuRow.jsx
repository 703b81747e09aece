import Badge from './Badge';
import Icon from './Icon';
import IconTile from './IconTile';
import Row from './Row';

export default function MenuRow({ icon, hint, badge, trailing, danger, ...props }) {
  const opensScreen = Boolean(props.onPress) && !danger;
  const defaultTrailing = opensScreen && (
    <>
      <Badge count={badge} />
      <Icon name="chevron-forward" size={18} />
    </>
  );
  return (
    <Row
      leading={icon && <IconTile icon={icon} tone={danger ? 'danger' : 'accent'} />}
      titleTone={danger ? 'danger' : 'text'}
      subtitle={hint}
      lines={3}
      trailing={trailing ?? defaultTrailing}
      {...props}
    />
  );
}
