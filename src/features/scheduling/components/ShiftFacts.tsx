import * as Clipboard from 'expo-clipboard';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  IconButton,
  ListGroup,
  ListRow,
  showToast,
} from '@/components';
import { ContactIconButtons } from '@/features/contacts/ContactIconButtons';
import {
  countMinutesBetween,
  formatClockChange,
  formatDateTimeRange,
  formatDuration,
  joinDetails,
} from '@/formatting';
import type { Shift } from '@/services/api/generated';

/** When, where, what to wear and whom to ask. */
export function ShiftFacts({ shift }: { shift: Shift }) {
  const { t } = useTranslation('scheduling');
  const { start, end, venue, event, breakMin } = shift;

  const copyAddress = async () => {
    await Clipboard.setStringAsync(`${venue.name}, ${venue.address}`);
    showToast({ title: t('detail.addressCopied') });
  };

  return (
    <ListGroup>
      <ListRow
        icon="clock"
        title={formatDateTimeRange(start, end, venue.timeZone)}
        subtitle={joinDetails(
          formatDuration(countMinutesBetween(start, end)),
          breakMin > 0
            ? t('detail.break', { duration: formatDuration(breakMin) })
            : t('detail.noBreak'),
          formatClockChange(start, end, venue.timeZone),
        )}
      />
      <ListRow
        icon="map-pin"
        title={venue.name}
        subtitle={[venue.address, venue.entryInstructions]
          .filter(Boolean)
          .join('\n')}
        action={
          venue.address ? (
            <IconButton
              icon="copy"
              variant="tinted"
              label={t('detail.copyAddress')}
              onPress={copyAddress}
            />
          ) : null
        }
      />
      {event.dress ? (
        <ListRow
          icon="briefcase"
          tone="violet"
          title={t('detail.dress')}
          subtitle={event.dress}
        />
      ) : null}
      {event.notes ? (
        <ListRow
          icon="info"
          tone="warning"
          title={t('detail.notes')}
          subtitle={event.notes}
        />
      ) : null}
      {shift.status !== 'open' &&
        shift.managers.map((manager) => (
          <ManagerRow key={manager.id} manager={manager} />
        ))}
    </ListGroup>
  );
}

function ManagerRow({
  manager: { id, name, phone },
}: {
  manager: Shift['managers'][number];
}) {
  const { t } = useTranslation('scheduling');

  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={t('detail.manager')}
      action={<ContactIconButtons userId={id} name={name} phone={phone} />}
    />
  );
}
