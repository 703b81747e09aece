import { CONTACT_FIELDS } from '@lapel/functions/shared/contact-files/contactColumns';
import { countPlanEntries } from '@lapel/functions/shared/contact-files/planImport';
import { NO_CONTACTS_FOUND } from '@lapel/functions/shared/contact-files/readContactFile';
import { countOf } from '@lapel/functions/shared/text';
import { useMemo } from 'react';
import { Button, Screen } from '../../../components';
import { useImportPlan } from '../hooks/useImportPlan';
import FileSettings from './FileSettings';
import PlanCounts from './PlanCounts';
import PlanEntryList from './PlanEntryList';
import ProblemsNotice from './ProblemsNotice';
import TaskProgress from './TaskProgress';

export default function ImportPreview({ title, importFile, onImport }) {
  const { contacts, problems, columns } = importFile.result;
  const plan = useImportPlan(contacts);
  const counts = useMemo(() => countPlanEntries(plan.data ?? []), [plan.data]);

  if (!plan.data && plan.isLoading) {
    return (
      <Screen title={title}>
        <TaskProgress
          title="Comparing with your contacts"
          hint={importFile.fileName}
          value={plan.progress}
        />
      </Screen>
    );
  }

  const changeCount = counts.new + counts.updated;
  const importButton = (
    <Button
      title={
        changeCount > 0 ? `Import ${countOf(changeCount, 'contact')}` : 'Nothing new to import'
      }
      disabled={changeCount === 0 || importFile.needsDateOrder}
      busy={importFile.isReading || plan.isLoading}
      onPress={() => onImport(plan.data)}
    />
  );
  const header = (
    <>
      <FileSettings
        importFile={importFile}
        summary={`${countOf(contacts.length, 'contact')} found`}
        fields={CONTACT_FIELDS}
      />
      <ProblemsNotice problems={problems} />
      {contacts.length > 0 && <PlanCounts counts={counts} />}
    </>
  );
  const empty = {
    icon: 'search-outline',
    tone: 'neutral',
    title: NO_CONTACTS_FOUND,
    hint: columns
      ? 'Open Columns to say where the names are, or choose another file.'
      : 'Choose another file.',
  };

  return (
    <Screen title={title} footer={contacts.length > 0 && importButton}>
      <PlanEntryList plan={plan} header={header} empty={empty} />
    </Screen>
  );
}
