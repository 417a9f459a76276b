import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { Stack, Text, useAnnouncement } from '@/components';
import { createStyles, radius, spacing, useTheme } from '@/theme';

import { CODE_LENGTH } from '../schemas';

interface CodeFieldProps {
  control: Control<{ code: string }>;
  onEdit(): void;
  /** Called when the last digit has been typed, pasted or filled in. */
  onComplete(): void;
}

/** One input over a row of digit boxes, so that paste and SMS autofill work. */
export function CodeField({ control, onEdit, onComplete }: CodeFieldProps) {
  const { t } = useTranslation('auth');
  const { scheme } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'code' });
  const activeIndex = Math.min(value.length, CODE_LENGTH - 1);

  useAnnouncement(error?.message);

  function changeCode(text: string) {
    const code = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    onChange(code);
    onEdit();
    if (code.length === CODE_LENGTH && code !== value) {
      onComplete();
    }
  }

  return (
    <Stack gap="sm">
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                isFocused && index === activeIndex && styles.activeBox,
                error && styles.invalidBox,
              ]}
            >
              <Text variant="title" isTabular maxFontSizeMultiplier={1.4}>
                {value[index]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          ref={ref}
          aria-label={t('code.label')}
          accessibilityHint={error?.message}
          value={value}
          onChangeText={changeCode}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          inputMode="numeric"
          autoComplete="one-time-code"
          keyboardAppearance={scheme}
          autoFocus
          caretHidden
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      {error && (
        <Text role="alert" variant="detail" color="danger" align="center">
          {error.message}
        </Text>
      )}
    </Stack>
  );
}

const useStyles = createStyles((colors) => ({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    height: 60,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.md,
    backgroundColor: colors.card,
  },
  activeBox: { borderWidth: 2, borderColor: colors.tones.primary.text },
  invalidBox: { borderColor: colors.tones.danger.accent },
  // iOS sends no touches to a view whose opacity is below 0.01.
  input: { opacity: 0.02, color: 'transparent' },
}));
