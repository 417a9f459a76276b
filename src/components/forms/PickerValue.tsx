import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { Icon, type IconName } from '../Icon';
import { InputFrame } from '../Input';
import { Text } from '../Text';

interface PickerValueProps {
  text?: string;
  placeholder?: string;
  icon?: IconName;
  hasChevron?: boolean;
  isInvalid?: boolean;
}

/** Displays a chosen value in the frame of an input. It is not a control itself. */
export function PickerValue({
  text,
  placeholder,
  icon,
  hasChevron,
  isInvalid,
}: PickerValueProps) {
  const { t } = useTranslation();
  return (
    <InputFrame icon={icon} isInvalid={isInvalid}>
      <Text
        variant="bodyLarge"
        color={text ? 'default' : 'secondary'}
        numberOfLines={2}
        style={styles.text}
      >
        {text || (placeholder ?? t('form.choose'))}
      </Text>
      {hasChevron && <Icon name="chevron-down" color="secondary" />}
    </InputFrame>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, marginVertical: spacing.sm },
});
