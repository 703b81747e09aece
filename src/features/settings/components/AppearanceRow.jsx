import { MenuRow, useDialogs } from '../../../components';
import { useThemeChoice } from '../../../store';

const OPTIONS = [
  { value: 'system', label: 'Same as this phone', icon: 'phone-portrait-outline' },
  { value: 'light', label: 'Light', icon: 'sunny-outline' },
  { value: 'dark', label: 'Dark', icon: 'moon-outline' },
];

export default function AppearanceRow() {
  const dialogs = useDialogs();
  const [choice, setChoice] = useThemeChoice();

  async function choose() {
    const chosen = await dialogs.choose({ title: 'Appearance', options: OPTIONS, value: choice });
    if (chosen) setChoice(chosen);
  }

  const { label } = OPTIONS.find(({ value }) => value === choice);
  return <MenuRow icon="contrast-outline" title="Appearance" hint={label} onPress={choose} />;
}
