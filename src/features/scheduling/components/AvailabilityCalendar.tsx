import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, IconButton, Row, Text, Touchable } from '@/components';
import {
  formatDate,
  getMonthStart,
  getMonthWeeks,
  getWeekDates,
  type IsoDate,
} from '@/formatting';
import { createStyles, radius, sizes, spacing } from '@/theme';

const MONTHS_AHEAD = 11;

interface AvailabilityCalendarProps {
  today: IsoDate;
  unavailableDates: readonly IsoDate[];
  bookedDates: readonly IsoDate[];
  onToggleDate: (date: IsoDate) => void;
}

export function AvailabilityCalendar({
  today,
  unavailableDates,
  bookedDates,
  onToggleDate,
}: AvailabilityCalendarProps) {
  const { t } = useTranslation('scheduling');
  const styles = useStyles();
  const [monthIndex, setMonthIndex] = useState(0);
  const monthStart = getMonthStart(today, monthIndex);

  const renderDay = (date: IsoDate) => {
    if (getMonthStart(date) !== monthStart)
      return <View key={date} style={styles.cell} />;
    const isUnavailable = unavailableDates.includes(date);
    const isBooked = bookedDates.includes(date);
    const dateLabel = formatDate(date, 'long');
    return (
      <Touchable
        key={date}
        role="checkbox"
        aria-checked={isUnavailable}
        aria-label={
          isBooked
            ? t('availability.bookedDay', { date: dateLabel })
            : dateLabel
        }
        disabled={date < today}
        onPress={() => onToggleDate(date)}
        style={styles.cell}
      >
        <View
          style={[
            styles.day,
            date === today && styles.today,
            isUnavailable && styles.unavailableDay,
          ]}
        >
          <Text
            variant="rowTitle"
            weight="medium"
            color={isUnavailable ? 'danger' : 'default'}
            maxFontSizeMultiplier={1.3}
            style={isUnavailable && styles.struck}
          >
            {formatDate(date, 'dayOnly')}
          </Text>
          {isBooked && <View style={[styles.bookedDot, styles.dayDot]} />}
        </View>
      </Touchable>
    );
  };

  return (
    <Card style={styles.card}>
      <Row justify="space-between">
        <IconButton
          icon="chevron-left"
          label={t('availability.previousMonth')}
          isDisabled={monthIndex === 0}
          onPress={() => setMonthIndex(monthIndex - 1)}
        />
        <Text
          role="heading"
          aria-live="polite"
          variant="cardTitle"
          maxFontSizeMultiplier={1.4}
        >
          {formatDate(monthStart, 'month')}
        </Text>
        <IconButton
          icon="chevron-right"
          label={t('availability.nextMonth')}
          isDisabled={monthIndex === MONTHS_AHEAD}
          onPress={() => setMonthIndex(monthIndex + 1)}
        />
      </Row>
      <Row aria-hidden gap="none">
        {getWeekDates(today).map((date) => (
          <Text
            key={date}
            variant="caption"
            color="secondary"
            align="center"
            maxFontSizeMultiplier={1.3}
            style={styles.weekday}
          >
            {formatDate(date, 'weekdayOnly')}
          </Text>
        ))}
      </Row>
      <View>
        {getMonthWeeks(monthStart).map((week) => (
          <Row key={week[0]} gap="none">
            {week.map(renderDay)}
          </Row>
        ))}
      </View>
      <Row aria-hidden canWrap gap="lg" justify="center" style={styles.legend}>
        <Row gap="sm">
          <View style={[styles.swatch, styles.unavailableDay]} />
          <Text variant="caption" color="secondary">
            {t('availability.unavailable')}
          </Text>
        </Row>
        <Row gap="sm">
          <View style={styles.bookedDot} />
          <Text variant="caption" color="secondary">
            {t('availability.booked')}
          </Text>
        </Row>
      </Row>
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  // minWidth keeps each day 44 points wide on a 320-point screen.
  card: {
    alignSelf: 'center',
    width: '100%',
    minWidth: 314,
    gap: spacing.sm,
    paddingHorizontal: 2,
    paddingVertical: spacing.sm,
  },
  weekday: { flex: 1 },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget + spacing.xs,
  },
  day: {
    width: 40,
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
  today: { borderWidth: 1.5, borderColor: colors.tones.primary.text },
  unavailableDay: { backgroundColor: colors.tones.danger.tint },
  struck: { textDecorationLine: 'line-through' },
  bookedDot: {
    width: 5,
    height: 5,
    borderRadius: radius.full,
    backgroundColor: colors.tones.primary.text,
  },
  dayDot: { position: 'absolute', bottom: 4 },
  legend: { paddingVertical: spacing.sm },
  swatch: { width: 14, height: 14, borderRadius: 4 },
}));
