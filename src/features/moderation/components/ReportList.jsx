import { useState } from 'react';
import { ImageViewer, QueryList } from '../../../components';
import { useNow } from '../../../data';
import { useReportGroups } from '../hooks/useReportGroups';
import ReportCard from './ReportCard';

const EMPTY_STATES = {
  open: {
    icon: 'shield-checkmark-outline',
    title: 'Nothing to review',
    hint: "When someone reports a message, it appears here and you're notified.",
  },
  resolved: {
    icon: 'checkmark-done-outline',
    title: 'Nothing resolved yet',
    hint: 'Reports move here once staff have acted on them or dismissed them.',
  },
};

export default function ReportList({ status }) {
  const groups = useReportGroups(status);
  const now = useNow();
  const [photoPath, setPhotoPath] = useState(null);
  return (
    <>
      <QueryList
        padded
        query={groups}
        row={ReportCard}
        rowProps={{ now, onOpenPhoto: setPhotoPath }}
        empty={EMPTY_STATES[status]}
      />
      <ImageViewer path={photoPath} label="Reported photo" onClose={() => setPhotoPath(null)} />
    </>
  );
}
