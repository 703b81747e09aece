import { toast } from '../../../components';
import ProfileEditor from '../components/ProfileEditor';

export default function EditProfileScreen({ navigation }) {
  function finish() {
    toast.show('Profile saved.');
    navigation.goBack();
  }
  return <ProfileEditor title="Edit profile" onSaved={finish} />;
}
