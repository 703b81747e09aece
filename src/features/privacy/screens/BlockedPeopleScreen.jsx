import { QueryList, Screen, Text } from '../../../components';
import BlockedPersonRow from '../components/BlockedPersonRow';
import { useBlocks } from '../hooks/useBlocks';

const NO_BLOCKS = {
  icon: 'ban-outline',
  title: "You haven't blocked anyone",
  hint: 'To block someone, open the menu on their profile or in your chat with them.',
};

export default function BlockedPeopleScreen() {
  const blocks = useBlocks();
  const header = blocks.data?.length > 0 && (
    <Text tone="secondary">
      {"You and these people can't see each other in the directory or in messages, or share cards."}
    </Text>
  );
  return (
    <Screen title="Blocked people">
      <QueryList query={blocks} row={BlockedPersonRow} header={header} empty={NO_BLOCKS} />
    </Screen>
  );
}
