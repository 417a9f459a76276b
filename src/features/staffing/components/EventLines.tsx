import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  Card,
  EmptyState,
  IconButton,
  ListGroup,
  ListRow,
  Section,
} from '@/components';
import { joinDetails } from '@/formatting';
import { useCurrentUser, useHasPermission } from '@/hooks/useSession';
import type { EventDetail, ShiftLine } from '@/services/api/generated';

import {
  countBookedShifts,
  formatLineName,
  formatLineTerms,
  formatShiftTimes,
} from '../shiftLines';

export function EventLines({ event }: { event: EventDetail }) {
  const { t } = useTranslation('staffing');
  const navigation = useNavigation();
  const canManage = useHasPermission('shifts.manage');
  const addAction = canManage
    ? {
        label: t('lines.add'),
        requiresConnection: true,
        onPress: () =>
          navigation.navigate('ShiftLineForm', { eventId: event.id }),
      }
    : undefined;

  if (event.lines.length === 0) {
    return (
      <Card>
        <EmptyState
          isCompact
          icon="users"
          title={t('lines.emptyTitle')}
          message={t('lines.emptyMessage')}
          action={addAction}
        />
      </Card>
    );
  }
  return (
    <Section title={t('lines.title')} action={addAction}>
      <ListGroup>
        {event.lines.map((line) => (
          <LineRow key={line.shiftIds[0]} event={event} line={line} />
        ))}
      </ListGroup>
    </Section>
  );
}

function LineRow({ event, line }: { event: EventDetail; line: ShiftLine }) {
  const { t } = useTranslation('staffing');
  const navigation = useNavigation();
  const { currency } = useCurrentUser();
  const canManage = useHasPermission('shifts.manage');
  const eventId = event.id;
  const [openShiftId] = line.openShiftIds;
  const times = joinDetails(
    formatShiftTimes(line, event),
    line.claimableCount > 0 && t('lines.claimable'),
  );
  const openLine = () =>
    navigation.navigate('ShiftLine', { eventId, shiftIds: line.shiftIds });

  return (
    <ListRow
      title={formatLineName(line)}
      subtitle={`${times}\n${formatLineTerms(line, currency)}`}
      badge={{
        label: t('lines.filled', {
          filled: countBookedShifts(line),
          total: line.shiftCount,
        }),
        tone: openShiftId ? 'danger' : 'success',
      }}
      onPress={canManage ? openLine : undefined}
      action={
        canManage && openShiftId ? (
          <IconButton
            icon="user-plus"
            variant="tinted"
            label={t('lines.fill', { role: line.role })}
            requiresConnection
            onPress={() =>
              navigation.navigate('PersonPicker', {
                eventId,
                mode: 'fill',
                shiftId: openShiftId,
              })
            }
          />
        ) : undefined
      }
    />
  );
}
