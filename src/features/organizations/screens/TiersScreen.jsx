import { QueryList, Screen } from '../../../components';
import TierCard from '../components/TierCard';
import { useTiers } from '../hooks/useTiers';

export default function TiersScreen({ navigation }) {
  const tiers = useTiers();
  const addTier = () => navigation.navigate('EditTier');
  return (
    <Screen title="Tiers" fab={{ icon: 'add', label: 'New tier', onPress: addTier }}>
      <QueryList
        padded
        query={tiers}
        row={TierCard}
        empty={{
          icon: 'ribbon-outline',
          title: 'No tiers yet',
          hint: 'A tier sets what a membership costs, how long it lasts and what it brings.',
          action: { title: 'Add a tier', onPress: addTier },
        }}
      />
    </Screen>
  );
}
