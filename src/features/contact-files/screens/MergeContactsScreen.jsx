import { countOf } from '@lapel/functions/shared/text';
import { Avatar, Button, Card, Notice, QueryView, Screen, Section } from '../../../components';
import MergePreview from '../components/MergePreview';
import SelectableRow from '../components/SelectableRow';
import { useMergeForm } from '../hooks/useMergeForm';
import { formatContactSummary } from '../services/contactLabels';

const NO_CONTACTS = {
  icon: 'git-merge-outline',
  title: 'Nothing to merge',
  hint: 'These contacts were merged or deleted.',
};

function ConflictSection({ label, options, value, onChange }) {
  return (
    <Section title={label}>
      <Card divided role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <SelectableRow
            key={option}
            role="radio"
            title={option}
            lines={3}
            isSelected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </Card>
    </Section>
  );
}

export default function MergeContactsScreen({ route }) {
  const form = useMergeForm(route.params?.contactIds);
  const { plan } = form;
  const mergeButton = plan && (
    <Button
      title={`Merge ${countOf(plan.duplicates.length + 1, 'contact')}`}
      icon="git-merge-outline"
      busy={form.isSubmitting}
      onPress={form.submitMerge}
    />
  );

  return (
    <Screen scroll title="Merge contacts" footer={mergeButton}>
      <QueryView query={form.query} empty={NO_CONTACTS}>
        {(contacts) => (
          <>
            <Card divided>
              {contacts.map((contact) => (
                <SelectableRow
                  key={contact.id}
                  role="checkbox"
                  leading={
                    <Avatar
                      id={contact.id}
                      name={contact.name}
                      photoUrl={contact.photoUrl}
                      size={40}
                    />
                  }
                  title={contact.name}
                  subtitle={formatContactSummary(contact)}
                  isSelected={form.isIncluded(contact)}
                  onPress={() => form.toggleContact(contact)}
                />
              ))}
            </Card>
            {plan ? (
              <Section title="After merging">
                <MergePreview plan={plan} />
              </Section>
            ) : (
              <Notice
                tone="neutral"
                message="Select at least two contacts that are the same person."
              />
            )}
            {plan?.conflicts.map(({ key, label, options }) => (
              <ConflictSection
                key={key}
                label={label}
                options={options}
                value={plan.fields[key]}
                onChange={(value) => form.chooseValue(key, value)}
              />
            ))}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
