import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, radius, sizes } from '@/theme';

import { CountBadge } from './Badge';
import { Icon, type IconName } from './Icon';
import { useIsOffline } from './OfflineContext';
import type { ForegroundColor } from './Text';
import { Touchable } from './Touchable';

/** `floating` is for a map or a photo. */
type IconButtonVariant = 'plain' | 'filled' | 'tinted' | 'floating';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: IconButtonVariant;
  color?: ForegroundColor;
  badgeCount?: number;
  isDisabled?: boolean;
  requiresConnection?: boolean;
}

const ICON_COLORS: Record<IconButtonVariant, ForegroundColor> = {
  plain: 'default',
  filled: 'onSolid',
  tinted: 'primary',
  floating: 'default',
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = ICON_COLORS[variant],
  badgeCount = 0,
  isDisabled = false,
  requiresConnection = false,
}: IconButtonProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isBlockedOffline = useIsOffline() && requiresConnection;
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={
        isBlockedOffline ? t('states.needsConnection') : undefined
      }
      disabled={isDisabled || isBlockedOffline}
      onPress={() => onPress()}
      style={[styles.button, styles[variant]]}
    >
      <Icon name={icon} size={variant === 'plain' ? 24 : 20} color={color} />
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <CountBadge count={badgeCount} tone="danger" />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  plain: {},
  filled: { backgroundColor: colors.tones.primary.solid },
  tinted: { backgroundColor: colors.tones.primary.tint },
  floating: {
    backgroundColor: colors.card,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
  badge: { position: 'absolute', top: 2, right: 0 },
}));
