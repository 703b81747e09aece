import { useDraft } from '../../../data';
import { ContactsPane } from '../../contacts';
import { DirectoryPane } from '../../directory';
import { GroupsPane } from '../../messages';
import PaneSwitcher from '../components/PaneSwitcher';

const PANES = [
  { value: 'directory', label: 'Directory', Component: DirectoryPane },
  { value: 'contacts', label: 'My contacts', Component: ContactsPane },
  { value: 'groups', label: 'Groups', Component: GroupsPane },
];

const findPane = (value) => PANES.find((pane) => pane.value === value);

/** Shows the pane named by the `pane` param, or else the one that the user last selected. */
export default function CommunityScreen({ navigation, route }) {
  const [savedValue, setSavedValue] = useDraft('community-pane', 'directory');
  const { value, Component } = findPane(route.params?.pane) ?? findPane(savedValue);

  function handleChange(nextValue) {
    setSavedValue(nextValue);
    navigation.setParams({ pane: nextValue });
  }

  return (
    <Component switcher={<PaneSwitcher options={PANES} value={value} onChange={handleChange} />} />
  );
}
