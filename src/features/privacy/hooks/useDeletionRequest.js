import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useCommand } from '../../../data';
import { useActiveOrgId } from '../../../store';

export function useDeletionRequest() {
  const navigation = useNavigation();
  const [, setActiveOrgId] = useActiveOrgId();
  const requestCommand = useCommand('requestDeletionCode');
  const [error, setError] = useState(null);

  async function requestCode() {
    setError(null);
    try {
      await requestCommand.run();
      navigation.navigate('ConfirmDeletion');
    } catch (requestError) {
      setError(requestError);
    }
  }

  function openOrganization() {
    setActiveOrgId(error.details.orgId);
    setError(null);
    navigation.navigate('ManageOrganization');
  }

  return {
    requestCode,
    isRequesting: requestCommand.isBusy,
    errorMessage: error?.message,
    errorAction:
      error?.reason === 'lastStaff' ? { title: 'Manage', onPress: openOrganization } : null,
  };
}
