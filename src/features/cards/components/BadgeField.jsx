import { Card, Row, Toggle } from '../../../components';
import { OrgLogo, useOrganization } from '../../organizations';

/** `value` is one of `orgIds`, or null for no badge. */
export default function BadgeField({ orgIds, value, onChange }) {
  return (
    <Card divided>
      {orgIds.map((orgId) => (
        <BadgeRow
          key={orgId}
          orgId={orgId}
          isShown={orgId === value}
          onChange={(isShown) => onChange(isShown ? orgId : null)}
        />
      ))}
    </Card>
  );
}

function BadgeRow({ orgId, isShown, onChange }) {
  const org = useOrganization(orgId).data;
  if (!org) return null;
  return (
    <Row
      leading={<OrgLogo org={org} size={36} />}
      title={org.name}
      trailing={<Toggle label={`Show ${org.name} badge`} value={isShown} onChange={onChange} />}
    />
  );
}
