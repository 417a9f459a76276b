import { StyleSheet } from 'react-native';

import { IconTile, Stack, Text, type IconName } from '@/components';
import { spacing } from '@/theme';

interface IntroductionProps {
  icon: IconName;
  title: string;
  message: string;
}

/** The centred icon and explanation at the top of a sign-in step. */
export function Introduction({ icon, title, message }: IntroductionProps) {
  return (
    <Stack align="center" gap="lg" style={styles.introduction}>
      <IconTile icon={icon} size={72} isRound />
      <Stack gap="sm">
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text variant="bodyLarge" color="secondary" align="center">
          {message}
        </Text>
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingVertical: spacing.md },
});
