import MenuRow from './MenuRow';
import Toggle from './Toggle';

export default function SwitchRow({ icon, title, hint, value, onChange, disabled }) {
  return (
    <MenuRow
      icon={icon}
      title={title}
      hint={hint}
      trailing={<Toggle label={title} value={value} onChange={onChange} disabled={disabled} />}
    />
  );
}
