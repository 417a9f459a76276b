import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field, Icon, playHaptic, Row, Text, Touchable } from '@/components';
import { createStyles, radius, sizes, spacing, useTheme } from '@/theme';

import type { IncidentValues } from '../schema';
import { SEVERITIES, SEVERITY_STYLES, type Severity } from '../severity';

export function SeverityField({
  control,
}: {
  control: Control<IncidentValues>;
}) {
  const { t } = useTranslation('incidents');
  const { colors } = useTheme();
  const styles = useStyles();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'severity' });
  const label = t('form.severity');

  function selectSeverity(severity: Severity): void {
    playHaptic('selection');
    onChange(severity);
  }

  return (
    <Field
      label={label}
      error={error?.message}
      hint={value && t(`severity.${value}.hint`)}
    >
      <Row role="radiogroup" aria-label={label} gap="sm" canWrap>
        {SEVERITIES.map((severity) => {
          const { tone, icon } = SEVERITY_STYLES[severity];
          const { tint, text } = colors.tones[tone];
          const isSelected = severity === value;
          return (
            <Touchable
              key={severity}
              role="radio"
              aria-checked={isSelected}
              onPress={() => selectSeverity(severity)}
              style={[
                styles.option,
                isSelected && { backgroundColor: tint, borderColor: text },
              ]}
            >
              <Icon name={icon} size={16} color={tone} />
              <Text variant="label" color={isSelected ? tone : 'default'}>
                {t(`severity.${severity}.label`)}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
}

const useStyles = createStyles((colors) => ({
  option: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.md,
    backgroundColor: colors.card,
  },
}));
