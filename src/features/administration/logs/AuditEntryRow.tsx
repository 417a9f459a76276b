import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconTile, Row, Stack, Text, type IconName } from '@/components';
import { formatTime, joinDetails } from '@/formatting';
import { useCurrentUser } from '@/hooks/useSession';
import type { AuditEntry } from '@/services/api/generated';
import { spacing, type Tone } from '@/theme';

import { describeChange } from './auditChanges';

export type AuditAction = AuditEntry['action'];

const APPEARANCES: Record<AuditAction, { icon: IconName; tone: Tone }> = {
  worked_time_changed: { icon: 'clock', tone: 'warning' },
  own_time_reviewed: { icon: 'flag', tone: 'danger' },
  rate_changed: { icon: 'credit-card', tone: 'warning' },
  user_created: { icon: 'user-plus', tone: 'success' },
  user_changed: { icon: 'user', tone: 'primary' },
  user_deleted: { icon: 'user-x', tone: 'danger' },
  users_imported: { icon: 'upload', tone: 'success' },
  password_reset: { icon: 'lock', tone: 'violet' },
  face_enrolled: { icon: 'smile', tone: 'success' },
  face_reset: { icon: 'refresh-cw', tone: 'violet' },
  role_created: { icon: 'key', tone: 'success' },
  role_changed: { icon: 'key', tone: 'violet' },
  role_deleted: { icon: 'key', tone: 'danger' },
  settings_changed: { icon: 'settings', tone: 'neutral' },
};

export const AUDIT_ACTIONS = Object.keys(APPEARANCES) as AuditAction[];

export function AuditEntryRow({ entry }: { entry: AuditEntry }) {
  const { t } = useTranslation('administration');
  const { currency, timeZone } = useCurrentUser();
  const lines = entry.changes.flatMap((change) =>
    describeChange(change, { currency, timeZone }),
  );
  if (entry.reason) lines.push(t('audit.reason', { reason: entry.reason }));

  return (
    <Row accessible align="flex-start" style={styles.row}>
      <IconTile {...APPEARANCES[entry.action]} />
      <Stack gap="xs" isFlexible>
        <Text variant="rowTitle">{t(`audit.actions.${entry.action}`)}</Text>
        <Text weight="medium">{entry.subjectName}</Text>
        {lines.map((line) => (
          <Text key={line} variant="detail">
            {line}
          </Text>
        ))}
        <Text variant="detail" color="secondary">
          {joinDetails(
            formatTime(entry.at, timeZone),
            entry.actorName === null
              ? t('audit.byServer')
              : t('audit.byUser', { name: entry.actorName }),
          )}
        </Text>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.md } });
