import { MEMBER_FIELDS } from '@lapel/functions/shared/member-import/memberColumns';
import { NO_MEMBERS_FOUND } from '@lapel/functions/shared/member-import/readMemberFile';
import { countOf } from '@lapel/functions/shared/text';
import { Button, QueryList, Screen } from '../../../components';
import { FileSettings, ProblemsNotice } from '../../contact-files';
import { useTierAssignment } from '../hooks/useTierAssignment';
import OfferRow from './OfferRow';
import TierAssignment from './TierAssignment';

const NO_MEMBERS = {
  icon: 'search-outline',
  tone: 'neutral',
  title: NO_MEMBERS_FOUND,
  hint: 'Open Columns to say where the names and emails are, or choose another file.',
};

const getEmailKey = ({ email }) => email;

function MemberRow({ item: { orgTier, ...member } }) {
  const tier = orgTier?.name ?? (member.tier || 'No tier');
  return <OfferRow offer={{ ...member, tier, periodMonths: orgTier?.periodMonths }} />;
}

/** Returns what staff must still decide before importing, or null. */
function findOpenQuestion(importFile, tierGroups) {
  if (importFile.needsDateOrder) return 'Choose how to read the dates';
  return tierGroups.some(({ tier }) => !tier) ? 'Choose a tier for everyone' : null;
}

export default function MemberPreview({ title, importFile, onImport }) {
  const { members, problems } = importFile.result;
  const { membersQuery, tierGroups, chooseTier } = useTierAssignment(members);
  const openQuestion = findOpenQuestion(importFile, tierGroups);
  const memberCount = countOf(members.length, 'member');

  const importButton = (
    <Button
      title={openQuestion ?? `Import ${memberCount}`}
      disabled={openQuestion !== null || !membersQuery.data?.length}
      busy={importFile.isReading}
      onPress={() => onImport(membersQuery.data)}
    />
  );
  const header = (
    <>
      <FileSettings
        importFile={importFile}
        summary={importFile.needsDateOrder ? 'One question first' : `${memberCount} found`}
        fields={MEMBER_FIELDS}
      />
      <ProblemsNotice problems={problems} />
      <TierAssignment tierGroups={tierGroups} onChoose={chooseTier} />
    </>
  );

  return (
    <Screen title={title} footer={importButton}>
      <QueryList
        query={membersQuery}
        row={MemberRow}
        keyExtractor={getEmailKey}
        header={header}
        empty={importFile.needsDateOrder ? null : NO_MEMBERS}
      />
    </Screen>
  );
}
