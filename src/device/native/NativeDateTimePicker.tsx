import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { getCalendars } from 'expo-localization';
import moment from 'moment';
import { useState } from 'react';
import { Keyboard, Modal, Platform, Pressable, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components';
import { createStyles, radius, spacing } from '@/theme';

import type { DateTimePickerProps } from '../views';

const FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };
// A time needs a date. No time zone changes its offset on this one, so every time of day exists.
const TIME_REFERENCE_DATE = '2001-01-15';

function parseDate(value: string | undefined): Date | undefined {
  return value === undefined ? undefined : moment(value, FORMATS.date).toDate();
}

/** Without a value, the picker starts at the current time, or at the nearest allowed date. */
function getInitialValue({
  mode,
  value,
  minimumDate,
  maximumDate,
}: DateTimePickerProps): string {
  const currentValue = moment().format(FORMATS[mode]);
  if (value) {
    return value;
  }
  if (minimumDate && currentValue < minimumDate) {
    return minimumDate;
  }
  return maximumDate && currentValue > maximumDate ? maximumDate : currentValue;
}

/** Android opens a dialog. iOS shows the picker in a modal. */
export function NativeDateTimePicker(props: DateTimePickerProps) {
  const { mode, onChange } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const [isModalOpen, setIsModalOpen] = useState(false);
  const closeModal = () => setIsModalOpen(false);
  const initialValue = getInitialValue(props);

  const pickerOptions = {
    mode,
    value: moment(
      mode === 'date' ? initialValue : `${TIME_REFERENCE_DATE}T${initialValue}`,
    ).toDate(),
    minimumDate: parseDate(props.minimumDate),
    maximumDate: parseDate(props.maximumDate),
    onValueChange: (_event: unknown, date: Date) =>
      onChange(moment(date).format(FORMATS[mode])),
  };

  function openPicker() {
    Keyboard.dismiss();
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        ...pickerOptions,
        is24Hour: getCalendars()[0].uses24hourClock ?? undefined,
      });
      return;
    }
    // The iOS picker emits no event for the value that it starts with.
    if (!props.value) {
      onChange(initialValue);
    }
    setIsModalOpen(true);
  }

  return (
    <View>
      <Pressable
        accessibilityRole="button"
        accessibilityLabel={props.accessibilityLabel}
        accessibilityValue={{ text: props.value ?? '' }}
        disabled={props.isDisabled}
        style={({ pressed }) => pressed && styles.pressed}
        onPress={openPicker}
      >
        {props.children}
      </Pressable>
      <Modal
        visible={isModalOpen}
        transparent
        animationType="fade"
        onRequestClose={closeModal}
      >
        <Pressable
          accessible={false}
          style={styles.backdrop}
          onPress={closeModal}
        />
        <View style={styles.panel}>
          <DateTimePicker
            {...pickerOptions}
            display={mode === 'date' ? 'inline' : 'spinner'}
            themeVariant={props.colorScheme}
            style={styles.picker}
          />
          <Button label={t('actions.done')} onPress={closeModal} />
        </View>
      </Modal>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  pressed: { opacity: 0.7 },
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  panel: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    bottom: spacing.xxl,
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  picker: { alignSelf: 'center' },
}));
