import { useController, useFieldArray, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  Card,
  Field,
  IconButton,
  Row,
  Stack,
  TextField,
} from '@/components';
import { sizes } from '@/theme';

import {
  getCorrectIndexAfterRemoval,
  MAX_LENGTHS,
  MAX_OPTION_COUNT,
  MIN_OPTION_COUNT,
  type ModuleValues,
} from '../moduleForm';
import { CorrectAnswerMark } from './CorrectAnswerMark';

interface QuestionEditorProps {
  control: Control<ModuleValues>;
  index: number;
  onRemove: () => void;
}

export function QuestionEditor({
  control,
  index,
  onRemove,
}: QuestionEditorProps) {
  const { t } = useTranslation(['training', 'common']);
  const path = `questions.${index}` as const;
  const options = useFieldArray({ control, name: `${path}.options` });
  const {
    field: { value: correctIndex, onChange: setCorrectIndex },
    fieldState: { error },
  } = useController({ control, name: `${path}.correctIndex` });

  const removeOption = (optionIndex: number) => {
    setCorrectIndex(getCorrectIndexAfterRemoval(correctIndex, optionIndex));
    options.remove(optionIndex);
  };

  const renderOption = (id: string, optionIndex: number) => {
    const number = optionIndex + 1;
    return (
      <Row key={id} gap="none" align="flex-start">
        <CorrectAnswerMark
          label={t('form.markCorrect', { number })}
          isChecked={optionIndex === correctIndex}
          onPress={() => setCorrectIndex(optionIndex)}
        />
        <Stack isFlexible>
          <TextField
            control={control}
            name={`${path}.options.${optionIndex}.text`}
            label={t('form.answer', { number })}
            isLabelHidden
            multiline
            submitBehavior="blurAndSubmit"
            style={styles.answer}
            maxLength={MAX_LENGTHS.option}
            action={
              options.fields.length > MIN_OPTION_COUNT && (
                <IconButton
                  icon="x"
                  color="secondary"
                  label={t('form.removeAnswer', { number })}
                  onPress={() => removeOption(optionIndex)}
                />
              )
            }
          />
        </Stack>
      </Row>
    );
  };

  return (
    <Card>
      <TextField
        control={control}
        name={`${path}.text`}
        label={t('form.question', { number: index + 1 })}
        multiline
        submitBehavior="blurAndSubmit"
        maxLength={MAX_LENGTHS.question}
      />
      <Field label={t('form.answers')} error={error?.message}>
        {options.fields.map(({ id }, optionIndex) =>
          renderOption(id, optionIndex),
        )}
      </Field>
      <Row justify="space-between" canWrap>
        <Button
          variant="text"
          size="small"
          icon="plus"
          label={t('form.addAnswer')}
          isDisabled={options.fields.length >= MAX_OPTION_COUNT}
          onPress={() => options.append({ text: '' })}
        />
        <Button
          variant="text"
          size="small"
          tone="danger"
          icon="trash-2"
          label={t('common:actions.remove')}
          accessibilityLabel={t('form.removeQuestion', { number: index + 1 })}
          onPress={onRemove}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  // An answer starts one line high, and grows with its text.
  answer: { minHeight: sizes.control },
});
