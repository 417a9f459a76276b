import { useContext, useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useDevice } from '@/device';
import {
  createStyles,
  fontFamilies,
  radius,
  sizes,
  spacing,
  useTheme,
} from '@/theme';

import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { IsInSheetContext } from './sheets/Sheet';
import { MAX_FONT_SCALE, useFontScale } from './textLayout';

const MULTILINE_MIN_HEIGHT = 104;

interface InputFrameProps {
  children: ReactNode;
  icon?: IconName;
  variant?: 'outlined' | 'filled';
  isFocused?: boolean;
  isInvalid?: boolean;
}

/** The box of a text input, a select or a picker. */
export function InputFrame({
  children,
  icon,
  variant = 'outlined',
  isFocused,
  isInvalid,
}: InputFrameProps) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.frame,
        styles[variant],
        isFocused && styles.focused,
        isInvalid && styles.invalid,
      ]}
    >
      {icon && (
        <Icon
          name={icon}
          color={variant === 'filled' ? 'onMuted' : 'secondary'}
        />
      )}
      {children}
    </View>
  );
}

export interface InputProps
  extends
    TextInputProps,
    Pick<InputFrameProps, 'icon' | 'variant' | 'isInvalid'> {
  ref?: Ref<TextInput>;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** An IconButton at the end of the box. */
  action?: ReactNode;
}

export function Input({
  icon,
  variant,
  isInvalid,
  leading,
  trailing,
  action,
  style,
  onFocus,
  onBlur,
  ...props
}: InputProps) {
  const { scheme, colors } = useTheme();
  const styles = useStyles();
  const { SheetTextInput } = useDevice();
  const NativeInput = useContext(IsInSheetContext) ? SheetTextInput : TextInput;
  const [isFocused, setIsFocused] = useState(false);
  const minHeight = MULTILINE_MIN_HEIGHT * useFontScale();

  return (
    <InputFrame
      icon={icon}
      variant={variant}
      isFocused={isFocused}
      isInvalid={isInvalid}
    >
      {leading}
      <NativeInput
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={
          variant === 'filled' ? colors.textOnMuted : colors.textSecondary
        }
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          props.multiline && [styles.multiline, { minHeight }],
          style,
        ]}
        {...props}
      />
      {trailing}
      {action ? <View style={styles.action}>{action}</View> : null}
    </InputFrame>
  );
}

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessible name. */
  placeholder: string;
  autoFocus?: boolean;
}

export function SearchField(props: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <Input
      role="searchbox"
      aria-label={props.placeholder}
      variant="filled"
      icon="search"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      // The placeholder is the only label, and it cannot wrap.
      maxFontSizeMultiplier={1.4}
      action={
        props.value !== '' && (
          <IconButton
            icon="x"
            color="onMuted"
            label={t('form.clearSearch')}
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderRadius: radius.md,
  },
  outlined: {
    minHeight: sizes.control,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  filled: { borderColor: colors.muted, backgroundColor: colors.muted },
  focused: { borderColor: colors.tones.primary.text },
  invalid: { borderColor: colors.tones.danger.accent },
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
    color: colors.text,
    // The frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { paddingVertical: 14, textAlignVertical: 'top' },
  action: { marginRight: -spacing.md },
}));
