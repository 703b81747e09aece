import { MAX_DATE, MIN_DATE } from '@lapel/functions/shared/schemas';
import {
  DateField,
  FormField,
  Notice,
  Screen,
  SelectField,
  Stack,
  SubmitButton,
} from '../../../components';
import { buildTierOptions } from '../../organizations';
import MemberHeader from '../components/MemberHeader';
import MemberLoader from '../components/MemberLoader';
import { useTermForm } from '../hooks/useTermForm';

const TITLE = 'Tier and expiry';

export default function EditTermScreen({ route }) {
  return <MemberLoader userId={route.params.userId} title={TITLE} content={TermEditor} />;
}

function TermEditor({ member, tiers }) {
  const { org, form, expiryPresets, saveTerm } = useTermForm(member);
  return (
    <Screen
      scroll
      title={TITLE}
      footer={<SubmitButton form={form} title="Save changes" onPress={saveTerm} />}
    >
      <MemberHeader member={member} />
      <Stack gap="xl">
        <FormField
          form={form}
          name="tierId"
          as={SelectField}
          label="Tier"
          options={buildTierOptions(tiers, org.currency)}
        />
        <FormField
          form={form}
          name="expiryDate"
          as={DateField}
          label="Expiry date"
          min={MIN_DATE}
          max={MAX_DATE}
          presets={expiryPresets}
          timezone={org.timezone}
        />
        <Notice tone="neutral">Nothing is charged. The member is told of the change.</Notice>
      </Stack>
    </Screen>
  );
}
