import { readMemberFile } from '@lapel/functions/shared/member-import/readMemberFile';
import { MAX_IMPORTED_MEMBERS } from '@lapel/functions/shared/member-import/schema';
import { countOf } from '@lapel/functions/shared/text';
import { FilePicker, useImportFile } from '../../contact-files';
import { useActiveOrg } from '../../organizations';
import MemberPreview from '../components/MemberPreview';
import UploadOutcome from '../components/UploadOutcome';
import { useMemberUpload } from '../hooks/useMemberUpload';

const TITLE = 'Import members';
const TIPS = [
  {
    icon: 'grid-outline',
    title: 'One row for each member',
    hint: 'Email, and any of name, member number, tier and expiry date.',
  },
  {
    icon: 'id-card-outline',
    title: 'Memberships wait for them',
    hint: 'People accept theirs when they sign in with that address.',
  },
  {
    icon: 'refresh-outline',
    title: 'Safe to run again',
    hint: 'Nobody is added twice, and nobody is emailed.',
  },
];
const INTRO = {
  icon: 'people-outline',
  title: 'Move your members in',
  hint: `A CSV file of up to ${countOf(MAX_IMPORTED_MEMBERS, 'member')}. You'll see a preview first.`,
  tips: TIPS,
};

export default function ImportMembersScreen() {
  const { orgId } = useActiveOrg();
  const importFile = useImportFile(readMemberFile);
  const { upload, uploadMembers } = useMemberUpload(orgId);
  const { result } = importFile;

  if (upload) return <UploadOutcome title={TITLE} upload={upload} fileProblems={result.problems} />;
  if (result) {
    return <MemberPreview title={TITLE} importFile={importFile} onImport={uploadMembers} />;
  }
  return <FilePicker title={TITLE} importFile={importFile} intro={INTRO} />;
}
