import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  addDays,
  DAYS_PER_WEEK,
  formatDate,
  formatDateRange,
  getWeekStart,
  getWeekDates,
  type IsoDate,
} from '@/formatting';
import { createStyles, radius, spacing } from '@/theme';

import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface WeekStripProps {
  selectedDate: IsoDate;
  today: IsoDate;
  /** Dates that get a dot. */
  markedDates: readonly IsoDate[];
  onSelectDate: (date: IsoDate) => void;
  /** Shows the week's dates between buttons for the previous and the next week. */
  hasWeekButtons?: boolean;
  /** Earlier dates cannot be selected. */
  minimumDate?: IsoDate;
}

export function WeekStrip({
  selectedDate,
  today,
  markedDates,
  onSelectDate,
  hasWeekButtons = true,
  minimumDate = '',
}: WeekStripProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const weekStart = getWeekStart(selectedDate);
  const weekEnd = addDays(weekStart, DAYS_PER_WEEK - 1);

  const getDayColor = (date: IsoDate) => {
    if (date === selectedDate) return 'onSolid';
    return date === today ? 'primary' : 'default';
  };

  const moveWeeks = (weekCount: number) => {
    const nextWeekStart = addDays(weekStart, weekCount * DAYS_PER_WEEK);
    onSelectDate(nextWeekStart === getWeekStart(today) ? today : nextWeekStart);
  };

  return (
    <View>
      {hasWeekButtons && (
        <Row justify="space-between">
          <IconButton
            icon="chevron-left"
            color="secondary"
            label={t('week.previous')}
            isDisabled={weekStart <= minimumDate}
            onPress={() => moveWeeks(-1)}
          />
          <Text variant="label">{formatDateRange(weekStart, weekEnd)}</Text>
          <IconButton
            icon="chevron-right"
            color="secondary"
            label={t('week.next')}
            onPress={() => moveWeeks(1)}
          />
        </Row>
      )}
      <View role="radiogroup" style={styles.days}>
        {getWeekDates(selectedDate).map((date) => {
          const isSelected = date === selectedDate;
          return (
            <Touchable
              key={date}
              role="radio"
              aria-checked={isSelected}
              aria-label={formatDate(date, 'long')}
              disabled={date < minimumDate}
              onPress={() => onSelectDate(date)}
              style={[styles.day, isSelected && styles.selectedDay]}
            >
              <Text
                variant="caption"
                color={isSelected ? 'onSolid' : 'secondary'}
                maxFontSizeMultiplier={1.4}
              >
                {formatDate(date, 'weekdayOnly').charAt(0)}
              </Text>
              <Text
                variant="cardTitle"
                color={getDayColor(date)}
                maxFontSizeMultiplier={1.4}
              >
                {formatDate(date, 'dayOnly')}
              </Text>
              <View
                style={[
                  styles.dot,
                  markedDates.includes(date) &&
                    (isSelected ? styles.selectedDot : styles.markedDot),
                ]}
              />
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  // minWidth keeps each day 44 points wide on a 320-point screen.
  days: {
    flexDirection: 'row',
    minWidth: 308,
    width: '100%',
    alignSelf: 'center',
  },
  day: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
  },
  selectedDay: { backgroundColor: colors.tones.primary.solid },
  dot: { width: 5, height: 5, borderRadius: radius.full },
  markedDot: { backgroundColor: colors.tones.primary.text },
  selectedDot: { backgroundColor: colors.onSolid },
}));
