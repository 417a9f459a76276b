import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Avatar,
  Badge,
  Button,
  ButtonRow,
  Card,
  IconText,
  ListRow,
  Row,
  Stack,
} from '@/components';
import { ContactIconButtons } from '@/features/contacts/ContactIconButtons';
import { formatDateTime, joinDetails } from '@/formatting';
import { useHasPermission } from '@/hooks/useSession';
import { openScreen } from '@/navigation/navigationRef';
import type {
  Certification,
  LapsingCertification,
} from '@/services/api/generated';
import { spacing } from '@/theme';

import { describeExpiry, getStateBadge, openItem } from '../items';

export function PendingRow({
  certification,
}: {
  certification: Certification;
}) {
  const { userName, name, status } = certification;
  return (
    <ListRow
      leading={<Avatar name={userName} />}
      title={userName}
      subtitle={`${name}\n${describeExpiry(certification)}`}
      badge={status === 'valid' ? undefined : getStateBadge(status)}
      onPress={() => openItem(certification)}
    />
  );
}

export function LapsingCard({
  certification,
}: {
  certification: LapsingCertification;
}) {
  const { userId, userName, name, isRequired } = certification;
  const { eventId, eventName, shiftStart, timeZone } = certification;
  const { t } = useTranslation('documents');
  const canOpenEvent = useHasPermission('events.all');
  const tone = isRequired ? 'danger' : 'warning';

  return (
    <Card accent={tone} style={styles.card}>
      <ListRow
        leading={<Avatar name={userName} />}
        title={userName}
        subtitle={name}
        action={
          <ContactIconButtons userId={userId} name={userName} phone={null} />
        }
      />
      <Stack gap="sm" style={styles.facts}>
        <IconText icon="clock" color={tone}>
          {describeExpiry(certification)}
        </IconText>
        <IconText icon="calendar" color="secondary">
          {joinDetails(eventName, formatDateTime(shiftStart, timeZone))}
        </IconText>
        <Row>
          <Badge
            label={t(isRequired ? 'review.required' : 'review.notRequired')}
            tone={isRequired ? 'danger' : 'neutral'}
          />
        </Row>
      </Stack>
      <ButtonRow>
        <Button
          label={t('certifications.detailTitle')}
          accessibilityLabel={t('review.openCertification', { name, userName })}
          variant="secondary"
          size="small"
          onPress={() => openItem(certification)}
        />
        {canOpenEvent && (
          <Button
            label={t('review.event')}
            accessibilityLabel={t('review.openEvent', { eventName })}
            variant="secondary"
            size="small"
            onPress={() => openScreen('Event', { eventId })}
          />
        )}
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: spacing.xs },
  facts: { paddingBottom: spacing.md },
});
