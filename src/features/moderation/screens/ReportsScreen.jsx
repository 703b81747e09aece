import { useState } from 'react';
import { Screen, Segments } from '../../../components';
import MuteList from '../components/MuteList';
import ReportList from '../components/ReportList';

const SEGMENTS = [
  { value: 'open', label: 'Open' },
  { value: 'resolved', label: 'Resolved' },
  { value: 'muted', label: 'Muted' },
];

export default function ReportsScreen() {
  const [segment, setSegment] = useState('open');
  return (
    <Screen
      title="Reports"
      top={<Segments label="Reports" options={SEGMENTS} value={segment} onChange={setSegment} />}
    >
      {segment === 'muted' ? <MuteList /> : <ReportList key={segment} status={segment} />}
    </Screen>
  );
}
