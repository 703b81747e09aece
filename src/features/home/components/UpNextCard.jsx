import { Card } from '../../../components';
import { DueFollowUpsRow, useDueFollowUps } from '../../contacts';
import { NextEventRow, useNextRegistration } from '../../events';

/** The next registered event and the due follow-ups. Renders nothing when there is neither. */
export default function UpNextCard() {
  const registration = useNextRegistration();
  const hasDueFollowUps = useDueFollowUps().data?.length > 0;
  if (!registration && !hasDueFollowUps) return null;

  return (
    <Card divided>
      {registration && <NextEventRow registration={registration} />}
      {hasDueFollowUps && <DueFollowUpsRow />}
    </Card>
  );
}
