import { Button, QueryView, Screen, SubmitButton } from '../../../components';
import { useProfile } from '../hooks/useProfile';
import { useProfileForm } from '../hooks/useProfileForm';
import ProfileFields from './ProfileFields';

/** The page behind both setup and edit. The form starts once there is a profile to start from. */
export default function ProfileEditor(props) {
  const profile = useProfile();
  if (profile.data) return <ProfileForm profile={profile.data} {...props} />;
  return (
    <Screen title={props.title} actions={props.actions}>
      <QueryView
        query={profile}
        empty={{
          icon: 'person-outline',
          title: 'This account no longer exists',
          hint: 'Sign out, then sign in again to start a new one.',
        }}
      />
    </Screen>
  );
}

function ProfileForm({ title, actions, intro, ...options }) {
  const { form, save, discard } = useProfileForm(options);
  const discardButton = form.formState.isDirty && (
    <Button kind="plain" size="small" title="Discard" onPress={discard} />
  );
  return (
    <Screen
      scroll
      title={title}
      actions={actions ?? discardButton}
      footer={<SubmitButton form={form} title="Save profile" onPress={save} />}
    >
      {intro}
      <ProfileFields form={form} />
    </Screen>
  );
}
