import { countOf } from '@lapel/functions/shared/text';
import { Button, Card, IconTile, Notice, QueryView, Screen, SwitchRow } from '../../../components';
import FileIntro from '../components/FileIntro';
import SelectableRow from '../components/SelectableRow';
import { useContactExport } from '../hooks/useContactExport';

const FORMATS = [
  { value: 'vcard', icon: 'id-card-outline', label: 'vCard', hint: 'For phones and address books' },
  { value: 'csv', icon: 'grid-outline', label: 'CSV', hint: 'For Excel, Sheets and other apps' },
];
const NO_CONTACTS = {
  icon: 'people-outline',
  title: 'No contacts to export',
  hint: 'Scan a card or add someone first.',
};

const countNotes = (contacts) => contacts.reduce((count, { notes }) => count + notes.length, 0);

export default function ExportContactsScreen({ route }) {
  const form = useContactExport(route.params?.contactIds);
  const contactCount = form.query.data?.length ?? 0;
  const exportButton = contactCount > 0 && (
    <Button
      title={`Export ${countOf(contactCount, 'contact')}`}
      icon="share-outline"
      busy={form.isExporting}
      onPress={form.exportContacts}
    />
  );

  return (
    <Screen scroll title="Export contacts" footer={exportButton}>
      <QueryView query={form.query} empty={NO_CONTACTS}>
        {(contacts) => (
          <>
            <FileIntro
              icon="share-outline"
              title={contactCount === 1 ? contacts[0].name : countOf(contactCount, 'contact')}
              hint="The file holds their details, with your tags, stages and follow-up dates."
            />
            <Card divided role="radiogroup" aria-label="Format">
              {FORMATS.map(({ value, icon, label, hint }) => (
                <SelectableRow
                  key={value}
                  role="radio"
                  leading={<IconTile icon={icon} />}
                  title={label}
                  subtitle={hint}
                  lines={2}
                  isSelected={form.format === value}
                  onPress={() => form.setFormat(value)}
                />
              ))}
            </Card>
            {countNotes(contacts) > 0 && (
              <Card divided>
                <SwitchRow
                  icon="lock-closed-outline"
                  title="Include my notes"
                  hint={countOf(countNotes(contacts), 'private note')}
                  value={form.includeNotes}
                  onChange={form.setIncludeNotes}
                />
              </Card>
            )}
            {form.includeNotes && (
              <Notice tone="warning" message="Anyone who gets this file can read your notes." />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
