import { Button, EmptyState, QueryView, Screen } from '../../../components';
import { isRefusal } from '../../../data';
import Invitation from '../components/Invitation';
import { useInvitation } from '../hooks/useInvitation';

export default function JoinScreen({ navigation, route }) {
  const { invitation, action } = useInvitation(route.params.code);
  const footer = action && (
    <>
      <Button {...action} />
      {!invitation.data.joined && (
        <Button title="Not now" kind="plain" onPress={() => navigation.goBack()} />
      )}
    </>
  );

  return (
    <Screen scroll title="Invitation" footer={footer}>
      {isRefusal(invitation.error) ? (
        <EmptyState
          icon="mail-open-outline"
          tone="neutral"
          title="This invitation can't be used"
          hint={invitation.error.message}
          action={{
            title: 'Enter another code',
            onPress: () => navigation.replace('Organizations'),
          }}
        />
      ) : (
        <QueryView query={invitation}>{(data) => <Invitation invitation={data} />}</QueryView>
      )}
    </Screen>
  );
}
