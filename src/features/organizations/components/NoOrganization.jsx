import { StyleSheet } from 'react-native';
import { Card, FallbackScreen, IconTile, Screen, Stack, Text } from '../../../components';
import { space } from '../../../theme';
import { useActiveOrgQueries } from '../hooks/useActiveOrg';
import CreateOrganizationRow from './CreateOrganizationRow';
import JoinByCode from './JoinByCode';
import MemberOffers from './MemberOffers';

function Introduction() {
  return (
    <Stack gap="sm" align="center" style={styles.intro}>
      <IconTile icon="people-outline" size={96} />
      <Text role="heading" variant="hero" align="center" style={styles.title}>
        Find your organization
      </Text>
      <Text tone="secondary" align="center">
        Enter the code from your invitation to see its news, events and members.
      </Text>
    </Stack>
  );
}

/** Stands in for a screen that needs an organization, also while that one can't be loaded yet. */
export default function NoOrganization() {
  const { memberships, membership, organization } = useActiveOrgQueries();

  if (membership || !memberships.data) {
    return <FallbackScreen query={membership ? organization : memberships} />;
  }

  return (
    <Screen scroll>
      <Stack gap="xl" justify="center" style={styles.page}>
        <MemberOffers fallback={<Introduction />} />
        <JoinByCode />
        <Card divided>
          <CreateOrganizationRow />
        </Card>
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  intro: { paddingHorizontal: space.xl, paddingVertical: space.md },
  title: { marginTop: space.md },
});
