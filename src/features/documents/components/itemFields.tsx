import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Chip,
  DateField,
  IconButton,
  Row,
  Stack,
  TextField,
  type FieldProps,
} from '@/components';
import { spacing } from '@/theme';

import { MAX_TITLE_LENGTH } from '../schemas';

const MAX_SUGGESTION_COUNT = 6;

interface TitleFieldProps<
  Values extends FieldValues,
> extends FieldProps<Values> {
  suggestions: readonly string[];
}

/** A text field with the suggestions that contain what has been typed. */
export function TitleField<Values extends FieldValues>({
  suggestions,
  ...fieldProps
}: TitleFieldProps<Values>) {
  const { control, name } = fieldProps;
  const { field } = useController({ control, name });
  const searchText = String(field.value).trim().toLowerCase();
  const matches = suggestions
    .filter((suggestion) => suggestion.toLowerCase().includes(searchText))
    .slice(0, MAX_SUGGESTION_COUNT);

  return (
    <Stack gap="xs">
      <TextField {...fieldProps} maxLength={MAX_TITLE_LENGTH} />
      {matches.length > 0 && (
        <View style={styles.suggestions}>
          {matches.map((suggestion) => (
            <Chip
              key={suggestion}
              role="radio"
              label={suggestion}
              isSelected={suggestion === field.value}
              onPress={() => field.onChange(suggestion)}
            />
          ))}
        </View>
      )}
    </Stack>
  );
}

/** A date that can be cleared again. */
export function OptionalDateField<Values extends FieldValues>(
  fieldProps: FieldProps<Values>,
) {
  const { t } = useTranslation();
  const { control, name, label } = fieldProps;
  const { field } = useController({ control, name });
  return (
    <Row gap="xs" align="flex-end">
      <Stack isFlexible>
        <DateField {...fieldProps} isOptional />
      </Stack>
      {field.value ? (
        <View style={styles.clearButton}>
          <IconButton
            icon="x"
            color="secondary"
            label={t('form.clearField', { label })}
            onPress={() => field.onChange('')}
          />
        </View>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  suggestions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
  },
  clearButton: { paddingBottom: spacing.xs },
});
