import { useTranslation } from 'react-i18next';

import { Badge, Card, Row, Stack, Text } from '@/components';
import { formatDateTime, joinDetails } from '@/formatting';
import { openScreen } from '@/navigation/navigationRef';
import type { Incident } from '@/services/api/generated';

import { SEVERITY_STYLES } from '../severity';
import { SeverityBadge } from './SeverityBadge';

export function IncidentCard({ incident }: { incident: Incident }) {
  const { t } = useTranslation('incidents');
  const { id, severity, status, photoRefs, subjectUserName } = incident;
  return (
    <Card
      accent={status === 'open' ? SEVERITY_STYLES[severity].tone : 'success'}
      onPress={() => openScreen('Incident', { incidentId: id })}
    >
      <Stack gap="none">
        <Text variant="cardTitle">{incident.eventName}</Text>
        <Text variant="detail" color="secondary">
          {joinDetails(
            formatDateTime(incident.createdAt, incident.timeZone),
            incident.reporterName,
          )}
        </Text>
      </Stack>
      <Text numberOfLines={2}>{incident.description}</Text>
      <Row gap="sm" canWrap>
        <SeverityBadge severity={severity} />
        {subjectUserName && <Badge icon="user" label={subjectUserName} />}
        {photoRefs.length > 0 && (
          <Badge
            icon="image"
            label={t('photoCount', { count: photoRefs.length })}
          />
        )}
      </Row>
    </Card>
  );
}
