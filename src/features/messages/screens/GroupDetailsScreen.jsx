import { formatDate } from '@lapel/functions/shared/format';
import { MAX_GROUP_SIZE } from '@lapel/functions/shared/messages';
import { roleLine } from '@lapel/functions/shared/profile';
import { countOf } from '@lapel/functions/shared/text';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import {
  ActionTiles,
  Avatar,
  Card,
  MenuRow,
  Pill,
  Row,
  Screen,
  Section,
  Stack,
  Text,
} from '../../../components';
import { useUid } from '../../../data';
import { useHiddenIds } from '../../privacy';
import GroupLoader from '../components/GroupLoader';
import { useGroupActions } from '../hooks/useGroupActions';
import { useMute } from '../hooks/useMute';
import { listGroupMembers } from '../services/groupMembers';

const TITLE = 'Group details';

export default function GroupDetailsScreen({ route }) {
  return (
    <GroupLoader conversationId={route.params.conversationId} title={TITLE}>
      {(group) => <GroupDetails group={group} />}
    </GroupLoader>
  );
}

function GroupDetails({ group }) {
  const conversationId = group.id;
  const navigation = useNavigation();
  const uid = useUid();
  const hiddenIds = useHiddenIds();
  const actions = useGroupActions(group);
  const { isMuted, toggleMute } = useMute(conversationId);
  const members = listGroupMembers({ group, uid, hiddenIds });

  const tiles = [
    {
      icon: 'person-add-outline',
      title: 'Add people',
      disabled: members.length >= MAX_GROUP_SIZE,
      onPress: () => navigation.navigate('AddGroupMembers', { conversationId }),
    },
    {
      icon: 'create-outline',
      title: 'Edit',
      onPress: () => navigation.navigate('EditGroup', { conversationId }),
    },
    {
      icon: isMuted ? 'notifications-outline' : 'notifications-off-outline',
      title: isMuted ? 'Unmute' : 'Mute',
      onPress: toggleMute,
    },
  ];

  function renderMember(member) {
    return (
      <Row
        key={member.id}
        leading={
          <Avatar
            id={member.id}
            name={member.isHidden ? '' : member.name}
            photoUrl={member.photoUrl}
          />
        }
        title={member.isViewer ? 'You' : member.name}
        subtitle={roleLine(member)}
        trailing={member.isAdmin && <Pill label="Admin" />}
        onPress={actions.hasMemberMenu(member) ? () => actions.openMemberMenu(member) : undefined}
      />
    );
  }

  return (
    <Screen title={TITLE} scroll>
      <Stack align="center" gap="sm">
        <Avatar id={conversationId} name={group.name} photoUrl={group.photoUrl} size={96} />
        <Stack align="center" gap={2}>
          <Text variant="title" align="center">
            {group.name}
          </Text>
          <Text variant="secondary">{`Started ${formatDate(group.createdAt)}`}</Text>
        </Stack>
      </Stack>
      <ActionTiles actions={tiles} />
      <Section title={countOf(members.length, 'member')}>
        <View>{members.map(renderMember)}</View>
      </Section>
      <Card divided>
        <MenuRow
          danger
          icon="exit-outline"
          title="Leave group"
          disabled={actions.isLeaving}
          onPress={actions.leaveGroup}
        />
      </Card>
    </Screen>
  );
}
