import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '@/theme';

import { Button, type ButtonProps } from '../Button';
import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { Text } from '../Text';
import { useFontScale } from '../textLayout';

const MAX_TEXT_WIDTH = 280;

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** Says what to do next, or when content will appear. */
  message?: string;
  tone?: Tone;
  action?: ButtonProps;
  /** For use inside a Card. */
  isCompact?: boolean;
}

export function EmptyState({
  icon,
  title,
  message,
  tone,
  action,
  isCompact,
}: EmptyStateProps) {
  const maxWidth = MAX_TEXT_WIDTH * useFontScale();
  return (
    <View style={[styles.state, !isCompact && styles.fullSize]}>
      <IconTile icon={icon} tone={tone} size={isCompact ? 56 : 72} isRound />
      <View style={[styles.text, { maxWidth }]}>
        <Text
          role="heading"
          variant={isCompact ? 'cardTitle' : 'section'}
          align="center"
        >
          {title}
        </Text>
        {message ? (
          <Text color="secondary" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button size="small" style={styles.action} {...action} />}
    </View>
  );
}

/** The empty state of a search without results. */
export function useNoMatchesState(): EmptyStateProps {
  const { t } = useTranslation();
  return {
    icon: 'search',
    title: t('states.noMatches'),
    message: t('states.noMatchesMessage'),
  };
}

export function ErrorState({
  message,
  onRetry,
  isCompact,
}: {
  message?: string;
  onRetry: () => void;
  isCompact?: boolean;
}) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle"
      tone="danger"
      title={t('states.errorTitle')}
      message={message ?? t('states.errorMessage')}
      action={{
        label: t('actions.retry'),
        icon: 'refresh-cw',
        onPress: onRetry,
      }}
      isCompact={isCompact}
    />
  );
}

/** For a screen that has no cached data to show. */
export function OfflineState({
  onRetry,
  isCompact,
}: {
  onRetry: () => void;
  isCompact?: boolean;
}) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="wifi-off"
      tone="warning"
      title={t('states.offlineTitle')}
      message={t('states.offlineMessage')}
      action={{
        label: t('actions.retry'),
        icon: 'refresh-cw',
        variant: 'secondary',
        onPress: onRetry,
      }}
      isCompact={isCompact}
    />
  );
}

interface PermissionDeniedStateProps extends Omit<
  EmptyStateProps,
  'action' | 'tone'
> {
  onOpenSettings: () => void;
}

export function PermissionDeniedState({
  onOpenSettings,
  ...props
}: PermissionDeniedStateProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      tone="warning"
      action={{
        label: t('actions.openSettings'),
        icon: 'settings',
        onPress: onOpenSettings,
      }}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  fullSize: { flexGrow: 1, gap: spacing.lg, paddingVertical: 48 },
  text: { gap: spacing.xs },
  action: { minWidth: 160 },
});
