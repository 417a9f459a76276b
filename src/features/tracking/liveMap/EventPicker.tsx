import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, OptionSheet, Text, Touchable } from '@/components';
import { useListLiveLocationsQuery } from '@/services/api/generated';
import { createStyles, radius, sizes, spacing } from '@/theme';

const ALL_EVENTS = 'all';

interface EventPickerProps {
  eventId: string | undefined;
  onChange: (eventId: string | undefined) => void;
}

export function EventPicker({ eventId, onChange }: EventPickerProps) {
  const { t } = useTranslation('tracking');
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const shownVenues = useListLiveLocationsQuery({ eventId }).currentData
    ?.venues;
  const allVenues = useListLiveLocationsQuery({}, { skip: !isOpen }).data
    ?.venues;
  const name = eventId
    ? (shownVenues?.[0]?.eventName ?? t('liveMap.title'))
    : t('liveMap.allEvents');

  function selectEvent(value: string) {
    setIsOpen(false);
    onChange(value === ALL_EVENTS ? undefined : value);
  }

  return (
    <>
      <Touchable
        aria-label={t('liveMap.eventButton', { name })}
        style={styles.button}
        onPress={() => setIsOpen(true)}
      >
        <Text
          variant="cardTitle"
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
          style={styles.name}
        >
          {name}
        </Text>
        <Icon name="chevron-down" />
      </Touchable>
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('liveMap.chooseEvent')}
        options={[
          { value: ALL_EVENTS, label: t('liveMap.allEvents') },
          ...(allVenues ?? shownVenues ?? []).map((venue) => ({
            value: venue.eventId,
            label: venue.eventName,
            description: venue.name,
          })),
        ]}
        selectedValues={[eventId ?? ALL_EVENTS]}
        onSelect={selectEvent}
      />
    </>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    height: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.full,
    backgroundColor: colors.card,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
  name: { flex: 1 },
}));
