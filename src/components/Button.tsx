import { Children, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import {
  radius,
  sizes,
  spacing,
  useTheme,
  type Colors,
  type Tone,
} from '@/theme';

import { Icon, type IconName } from './Icon';
import { useIsOffline } from './OfflineContext';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** `inverse` is for a solid or gradient background. */
export type ButtonVariant =
  'primary' | 'secondary' | 'tinted' | 'text' | 'inverse';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  tone?: Tone;
  size?: 'large' | 'small';
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Disables the button while offline, and says why. */
  requiresConnection?: boolean;
  /** For a label that is ambiguous alone, such as "Approve" in a list. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

function getButtonColors(colors: Colors, variant: ButtonVariant, tone: Tone) {
  const { solid, text, tint } = colors.tones[tone];
  switch (variant) {
    case 'primary':
      return { background: solid, foreground: colors.onSolid };
    case 'secondary':
      return {
        background: colors.card,
        foreground: tone === 'primary' ? colors.text : text,
      };
    case 'tinted':
      return { background: tint, foreground: text };
    case 'text':
      return { background: 'transparent', foreground: text };
    case 'inverse':
      return { background: colors.onSolid, foreground: solid };
  }
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  tone = 'primary',
  size = 'large',
  icon,
  isLoading = false,
  isDisabled = false,
  requiresConnection = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isBlockedOffline = useIsOffline() && requiresConnection;
  const { background, foreground } = getButtonColors(colors, variant, tone);
  const visibleIcon = isBlockedOffline ? 'wifi-off' : icon;

  return (
    <View style={[styles.container, style]}>
      <Touchable
        aria-label={accessibilityLabel}
        aria-busy={isLoading}
        accessibilityHint={
          isBlockedOffline ? t('states.needsConnection') : undefined
        }
        disabled={isDisabled || isLoading || isBlockedOffline}
        onPress={() => onPress()}
        style={[
          styles.button,
          styles[size],
          { backgroundColor: background },
          variant === 'secondary' && { borderColor: colors.border },
          variant === 'text' && styles.textButton,
        ]}
      >
        {isLoading && <ActivityIndicator aria-hidden color={foreground} />}
        {!isLoading && visibleIcon && (
          <Icon
            name={visibleIcon}
            size={size === 'large' ? 20 : 16}
            tintColor={foreground}
          />
        )}
        <Text
          variant={size === 'large' ? 'cardTitle' : 'label'}
          align="center"
          style={[styles.label, { color: foreground }]}
        >
          {label}
        </Text>
      </Touchable>
      {isBlockedOffline && size === 'large' && (
        <Text
          variant="caption"
          color={variant === 'inverse' ? 'onSolid' : 'secondary'}
          align="center"
          maxFontSizeMultiplier={1.5}
        >
          {t('states.needsConnection')}
        </Text>
      )}
    </View>
  );
}

/** Buttons side by side. They wrap when their labels no longer fit. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (child) => child && <View style={styles.rowItem}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    // Every variant has the border, so that buttons in a row are equally tall.
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radius.md,
  },
  large: { minHeight: sizes.control, paddingHorizontal: spacing.lg },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  textButton: { minWidth: sizes.touchTarget, paddingHorizontal: 0 },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  rowItem: { flexGrow: 1, minWidth: '28%', maxWidth: '100%' },
});
