import { MAX_BIO, MAX_HEADLINE, MAX_INTERESTS } from '@lapel/functions/shared/profile';
import {
  Card,
  FormField,
  PhotoField,
  Section,
  Stack,
  SwitchRow,
  TagField,
} from '../../../components';
import { SUGGESTED_INTERESTS } from '../services/interests';
import SocialLinksField from './SocialLinksField';

export default function ProfileFields({ form }) {
  const leadsTo = (name) => ({
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(name),
  });
  return (
    <Stack gap="xl">
      <FormField
        form={form}
        name="photoUrl"
        as={PhotoField}
        label="Photo"
        use="profile"
        shape="round"
      />
      <FormField
        form={form}
        name="name"
        label="Name"
        placeholder="As you'd want it on a badge"
        autoComplete="name"
        autoCapitalize="words"
        {...leadsTo('jobTitle')}
      />
      <FormField
        form={form}
        name="jobTitle"
        label="Job title"
        placeholder="Optional"
        autoCapitalize="words"
        {...leadsTo('company')}
      />
      <FormField
        form={form}
        name="company"
        label="Company"
        placeholder="Optional"
        autoCapitalize="words"
        {...leadsTo('interests')}
      />
      {/* Above a required field, so that nobody is listed without having seen it. */}
      <Card padded={false}>
        <FormField
          form={form}
          name="directoryVisible"
          as={SwitchRow}
          icon="people-outline"
          title="Show me in the directory"
          hint="Fellow members can find your profile. They never see your email there."
        />
      </Card>
      <FormField
        form={form}
        name="interests"
        as={TagField}
        label="Interests"
        hint={`Choose 1 to ${MAX_INTERESTS}. We use them to suggest events.`}
        max={MAX_INTERESTS}
        suggestions={SUGGESTED_INTERESTS}
      />
      <Section title="About you">
        <Stack gap="xl">
          <FormField
            form={form}
            name="headline"
            label="Headline"
            maxLength={MAX_HEADLINE}
            placeholder="What you do, in one line"
          />
          <FormField
            form={form}
            name="bio"
            label="Bio"
            maxLength={MAX_BIO}
            multiline
            placeholder="What would you like people to ask you about?"
          />
        </Stack>
      </Section>
      <Section title="Links">
        <SocialLinksField form={form} name="socialLinks" />
      </Section>
    </Stack>
  );
}
