import { findCommonInterests } from '@lapel/functions/shared/directory';
import { roleLine } from '@lapel/functions/shared/profile';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Avatar, GroupLabel, Icon, Inline, Pill, Row, Text } from '../../../components';
import { useUid } from '../../../data';

export default function DirectoryRow({ item: entry, viewerInterests }) {
  const navigation = useNavigation();
  const isViewer = useUid() === entry.id;
  const description = roleLine(entry) || entry.headline;
  const commonInterests = isViewer ? [] : findCommonInterests(viewerInterests, entry.interests);

  function openProfile() {
    if (isViewer) navigation.navigate('EditProfile');
    else navigation.navigate('Contact', { contactId: entry.id });
  }

  return (
    <>
      {entry.heading && <GroupLabel>{entry.heading}</GroupLabel>}
      <Row
        leading={<Avatar id={entry.id} name={entry.name} photoUrl={entry.photoUrl} />}
        title={entry.name}
        subtitle={
          <>
            {description ? (
              <Text variant="secondary" numberOfLines={1}>
                {description}
              </Text>
            ) : null}
            {commonInterests.length > 0 && <CommonInterests interests={commonInterests} />}
          </>
        }
        trailing={isViewer && <Pill label="You" tone="neutral" />}
        onPress={openProfile}
      />
    </>
  );
}

function CommonInterests({ interests }) {
  return (
    <Inline gap="xs">
      <Icon name="sparkles" size={11} tone="accent" />
      <Text variant="caption" tone="accent" numberOfLines={1} style={styles.interests}>
        In common: {interests.join(', ')}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({
  interests: { flexShrink: 1 },
});
