import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';

import { createStyles, radius, spacing, type Tone } from '@/theme';

import { announceText } from './announcements';
import { Button } from './Button';
import { playHaptic } from './haptics';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VISIBLE_MS = 4000;
const VISIBLE_WITH_ACTION_MS = 8000;

const TOAST_ICONS = {
  success: 'check',
  danger: 'alert-circle',
  warning: 'alert-triangle',
  primary: 'bell',
} satisfies Partial<Record<Tone, IconName>>;

export interface ToastOptions {
  title: string;
  message?: string;
  tone?: keyof typeof TOAST_ICONS;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  onPress?: () => void;
}

/** Shows and announces a toast. The default tone is success; success and danger play a haptic. */
export function showToast(options: ToastOptions): void {
  const { title, message, tone = 'success', action } = options;
  if (tone === 'success') playHaptic('success');
  if (tone === 'danger') playHaptic('error');
  announceText([title, message].filter(Boolean).join('. '));
  Toast.show({
    type: 'card',
    props: options,
    visibilityTime: action ? VISIBLE_WITH_ACTION_MS : VISIBLE_MS,
  });
}

function ToastCard({
  props,
  isVisible,
  hide,
}: ToastConfigParams<ToastOptions>) {
  const styles = useStyles();
  const {
    title,
    message,
    tone = 'success',
    icon = TOAST_ICONS[tone],
    action,
    onPress,
  } = props;
  const hideAndRun = (callback?: () => void) => {
    hide();
    callback?.();
  };
  // The library keeps the last toast mounted off screen.
  return (
    <View aria-hidden={!isVisible} style={styles.card}>
      <Touchable
        focusable={isVisible}
        onPress={() => hideAndRun(onPress)}
        style={styles.content}
      >
        <IconTile icon={icon} tone={tone} size={32} isRound />
        <View style={styles.text}>
          <Text variant="label" numberOfLines={4}>
            {title}
          </Text>
          {message ? (
            <Text variant="detail" color="secondary" numberOfLines={3}>
              {message}
            </Text>
          ) : null}
        </View>
      </Touchable>
      {action && isVisible && (
        <Button
          variant="text"
          size="small"
          label={action.label}
          onPress={() => hideAndRun(action.onPress)}
        />
      )}
    </View>
  );
}

const toastConfig: ToastConfig = {
  card: (params) => <ToastCard {...params} />,
};

/** Mount once, as the last child of the app's root. */
export function ToastHost() {
  return (
    <Toast
      config={toastConfig}
      topOffset={useSafeAreaInsets().top + spacing.sm}
    />
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    width: '92%',
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.lg,
    backgroundColor: colors.card,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
}));
