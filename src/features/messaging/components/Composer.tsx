import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';

import {
  DiscardGuard,
  IconButton,
  MAX_FONT_SCALE,
  Row,
  Text,
  useFontScale,
} from '@/components';
import { formatNumber } from '@/formatting';
import {
  createStyles,
  radius,
  sizes,
  spacing,
  typography,
  useTheme,
} from '@/theme';

const MAX_MESSAGE_LENGTH = 2000;
const COUNTER_THRESHOLD = 1800;
const INPUT_PADDING = 10;

interface ComposerProps {
  initialText?: string;
  onSend: (text: string) => void;
}

/** The input has no maxLength, which would cut pasted text without notice. */
export function Composer({ initialText = '', onSend }: ComposerProps) {
  const { t } = useTranslation('messaging');
  const { scheme, colors } = useTheme();
  const styles = useStyles();
  const [text, setText] = useState(initialText);
  const singleLineHeight =
    typography.bodyLarge.lineHeight * useFontScale() + 2 * INPUT_PADDING;
  const message = text.trim();
  // The server counts code points, and `length` counts UTF-16 units.
  const length = Array.from(message).length;
  const isTooLong = length > MAX_MESSAGE_LENGTH;

  function sendMessage() {
    onSend(message);
    setText('');
  }

  return (
    <>
      <DiscardGuard isDirty={length > 0 && text !== initialText} />
      {length > COUNTER_THRESHOLD && (
        <Text
          variant="caption"
          color={isTooLong ? 'danger' : 'secondary'}
          align="right"
          isTabular
        >
          {t(isTooLong ? 'composer.tooLong' : 'composer.counter', {
            length: formatNumber(length),
            limit: formatNumber(MAX_MESSAGE_LENGTH),
          })}
        </Text>
      )}
      <Row gap="sm" align="flex-end">
        <TextInput
          multiline
          aria-label={t('composer.label')}
          placeholder={t('composer.label')}
          placeholderTextColor={colors.textOnMuted}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          value={text}
          onChangeText={setText}
          style={[
            styles.input, // iOS keeps a multiline input's height after its text is cleared.
            text === '' && { height: singleLineHeight },
          ]}
        />
        <IconButton
          icon="send"
          variant="filled"
          label={t('composer.send')}
          isDisabled={length === 0 || isTooLong}
          onPress={sendMessage}
        />
      </Row>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  input: {
    ...typography.bodyLarge,
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: 132,
    paddingHorizontal: spacing.lg,
    paddingTop: INPUT_PADDING,
    paddingBottom: INPUT_PADDING,
    borderRadius: radius.sheet,
    color: colors.text,
    backgroundColor: colors.muted,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
