import { canShowBadge } from '@lapel/functions/shared/cards/card';
import { MAX_CARD_ENTRIES } from '@lapel/functions/shared/cards/settings';
import { MAX_HEADLINE } from '@lapel/functions/shared/profile';
import { MAX_SOCIAL_LINKS } from '@lapel/functions/shared/socialLinks';
import { useWatch } from 'react-hook-form';
import { FormField, PhotoField, Section, Stack, SwitchRow, Text } from '../../../components';
import { useAccount } from '../../auth';
import { useMemberships } from '../../organizations';
import AccentField from './AccentField';
import BadgeField from './BadgeField';
import DesignField from './DesignField';
import EntryListField from './EntryListField';
import SwitchedField from './SwitchedField';

export default function CardFields({ form }) {
  return (
    <Stack gap="xl">
      <StyleFields form={form} />
      <ContactFields form={form} />
      <IdentityFields form={form} />
      <BadgeFields form={form} />
    </Stack>
  );
}

function FieldSection({ title, hint, children }) {
  return (
    <Section title={title}>
      <Stack gap="lg">
        <Text variant="secondary">{hint}</Text>
        {children}
      </Stack>
    </Section>
  );
}

function StyleFields({ form }) {
  const accent = useWatch({ control: form.control, name: 'accent' });
  return (
    <Stack>
      <FormField form={form} name="design" as={DesignField} label="Design" accent={accent} />
      <FormField form={form} name="accent" as={AccentField} label="Color" />
    </Stack>
  );
}

function ContactFields({ form }) {
  const signInEmail = useAccount().data?.email;
  return (
    <FieldSection
      title="How to reach you"
      hint="Only people with your card see these. Switch one off to hide it."
    >
      <EntryListField
        form={form}
        name="emails"
        label="Email"
        addLabel="Add an email"
        maxCount={MAX_CARD_ENTRIES}
        suggestion={signInEmail}
        placeholder="you@company.com"
        inputMode="email"
        autoComplete="email"
      />
      <EntryListField
        form={form}
        name="phones"
        label="Phone"
        addLabel="Add a phone"
        maxCount={MAX_CARD_ENTRIES}
        placeholder="Mobile or office number"
        inputMode="tel"
        autoComplete="tel"
      />
      <SwitchedField
        form={form}
        name="website"
        label="Website"
        placeholder="company.com"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </FieldSection>
  );
}

function IdentityFields({ form }) {
  const photoUrl = useWatch({ control: form.control, name: 'photoUrl' });
  return (
    <FieldSection
      title="About you"
      hint="Your profile changes with these. The switches apply only to your card."
    >
      <FormField form={form} name="photoUrl" as={PhotoField} label="Photo" use="profile" />
      {photoUrl ? (
        <FormField form={form} name="isShown.photoUrl" as={SwitchRow} title="Show photo" />
      ) : null}
      <FormField form={form} name="name" label="Name" autoComplete="name" autoCapitalize="words" />
      <SwitchedField
        form={form}
        name="pronouns"
        label="Pronouns"
        placeholder="Optional"
        autoCapitalize="none"
      />
      <SwitchedField
        form={form}
        name="jobTitle"
        label="Job title"
        placeholder="Optional"
        autoCapitalize="words"
      />
      <SwitchedField
        form={form}
        name="company"
        label="Company"
        placeholder="Optional"
        autoCapitalize="words"
      />
      <SwitchedField
        form={form}
        name="headline"
        label="Headline"
        placeholder="What you do, in one line"
        maxLength={MAX_HEADLINE}
      />
      <EntryListField
        form={form}
        name="links"
        label="Link"
        addLabel="Add a social link"
        maxCount={MAX_SOCIAL_LINKS}
        placeholder="LinkedIn or any profile"
        inputMode="url"
      />
    </FieldSection>
  );
}

function BadgeFields({ form }) {
  const { data: memberships = [] } = useMemberships();
  const orgIds = memberships.filter(canShowBadge).map((membership) => membership.orgId);
  if (orgIds.length === 0) return null;
  return (
    <FieldSection
      title="Member badge"
      hint="Show one organization, for as long as you're a member of it."
    >
      <FormField form={form} name="badgeOrgId" as={BadgeField} orgIds={orgIds} />
    </FieldSection>
  );
}
