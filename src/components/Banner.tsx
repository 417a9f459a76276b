import { StyleSheet, View } from 'react-native';

import { radius, spacing, useTheme, type Tone } from '@/theme';

import { useAnnouncement } from './announcements';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  primary: 'info',
  success: 'check-circle',
  warning: 'alert-triangle',
  danger: 'alert-circle',
  violet: 'info',
  neutral: 'info',
};

interface BannerProps {
  title?: string;
  message?: string | null;
  tone?: Tone;
  icon?: IconName;
  action?: Pick<
    ButtonProps,
    'label' | 'onPress' | 'isLoading' | 'requiresConnection'
  >;
}

/** An inline notice. A danger banner is an alert for screen readers. */
export function Banner({
  title,
  message,
  tone = 'primary',
  icon = DEFAULT_ICONS[tone],
  action,
}: BannerProps) {
  const { colors } = useTheme();
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert && [title, message].filter(Boolean).join('. '));
  return (
    <View style={[styles.banner, { backgroundColor: colors.tones[tone].tint }]}>
      <Icon name={icon} color={tone} />
      <View style={styles.body}>
        <View
          accessible
          role={isAlert ? 'alert' : undefined}
          aria-live={isAlert ? undefined : 'polite'}
        >
          {title ? (
            <Text variant="label" color={tone}>
              {title}
            </Text>
          ) : null}
          {message ? <Text color={tone}>{message}</Text> : null}
        </View>
        {action && (
          <Button
            variant="text"
            size="small"
            tone={tone}
            style={styles.action}
            {...action}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.md,
  },
  body: { flex: 1 },
  action: { alignSelf: 'flex-start', marginBottom: -spacing.sm },
});
