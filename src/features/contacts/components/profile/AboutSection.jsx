import { Inline, Pill, Section, Stack, Text } from '../../../../components';
import { useProfile } from '../../../profile';
import { includesTag } from '../../services/tags';

export default function AboutSection({ person: { headline, bio, interests = [] } }) {
  const viewerInterests = useProfile().data?.interests ?? [];
  if (!headline && !bio && interests.length === 0) return null;

  function renderInterest(interest) {
    const isCommon = includesTag(viewerInterests, interest);
    if (isCommon) return <Pill key={interest} label={interest} icon="checkmark" />;
    return <Pill key={interest} label={interest} tone="neutral" />;
  }

  return (
    <Section title="About">
      <Stack gap="sm">
        {headline ? <Text weight="medium">{headline}</Text> : null}
        {bio ? <Text tone="secondary">{bio}</Text> : null}
        <Inline wrap gap={6}>
          {interests.map(renderInterest)}
        </Inline>
      </Stack>
    </Section>
  );
}
