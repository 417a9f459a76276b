import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, IconTile, ListRow } from '@/components';
import { CallButton } from '@/features/contacts/CallButton';
import { sizes, type Tone } from '@/theme';

import type { LocalRosterItem } from '../rosterRules';
import {
  describeShift,
  describeWarnings,
  getStatusBadge,
  type RosterClock,
} from '../rosterText';

/** Primitives only: a refetch replaces the items, but a row that reads the same does not re-render. */
interface RosterRowContent {
  shiftId: string;
  name: string | null;
  detail: string;
  warnings: string;
  statusLabel: string;
  statusTone: Tone;
  /** Set for someone who is worth calling now. The button replaces the badge. */
  urgentPhone: string | null;
}

export function buildRowContent(
  item: LocalRosterItem,
  clock: RosterClock,
): RosterRowContent {
  const { label, tone } = getStatusBadge(item, clock.nowMs);
  return {
    shiftId: item.shiftId,
    name: item.name,
    detail: describeShift(item, clock),
    warnings: describeWarnings(item),
    statusLabel: label,
    statusTone: tone,
    urgentPhone: item.state === 'not_arrived' ? item.phone : null,
  };
}

export const RosterRow = memo(function RosterRow({
  shiftId,
  name,
  detail,
  warnings,
  statusLabel,
  statusTone,
  urgentPhone,
  onPress,
}: RosterRowContent & { onPress?: (shiftId: string) => void }) {
  const { t } = useTranslation('roster');
  const leading =
    name === null ? (
      <IconTile
        icon="user-plus"
        tone={statusTone}
        size={sizes.rowLeading}
        isRound
      />
    ) : (
      <Avatar
        name={name}
        tone={statusTone === 'danger' ? statusTone : undefined}
      />
    );

  return (
    <ListRow
      leading={leading}
      title={name ?? t('row.openSlot')}
      subtitle={detail}
      warning={warnings}
      badge={
        urgentPhone || name === null
          ? undefined
          : { label: statusLabel, tone: statusTone }
      }
      action={
        urgentPhone && name !== null ? (
          <CallButton name={name} phone={urgentPhone} />
        ) : undefined
      }
      hasChevron={name === null && onPress !== undefined}
      onPress={onPress && (() => onPress(shiftId))}
    />
  );
});
