import { useState } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Card, IconButton, Row, Section, Text } from '@/components';
import { spacing } from '@/theme';

import { formatLineName } from '../shiftLines';
import { LineFields } from './LineFields';
import { buildNewLine } from './lineValues';
import { PositionSheet } from './PositionSheet';
import type { EventForm } from './useLinkedTimes';

/** The shift lines of a new event, one card each. */
export function EventLinesField({ form }: { form: EventForm }) {
  const { t } = useTranslation('staffing');
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'lines' });
  const lines = useWatch({ control, name: 'lines' });
  const [isChoosing, setIsChoosing] = useState(false);

  return (
    <Section title={t('lines.title')}>
      {fields.length === 0 && (
        <Text color="secondary">{t('eventForm.noLines')}</Text>
      )}
      {fields.map((field, index) => {
        const line = lines[index] ?? field;
        const role = line.role || t('lines.otherRole');
        return (
          <Card key={field.id} accent="primary">
            <Row style={styles.header}>
              <Text role="heading" variant="cardTitle" style={styles.title}>
                {formatLineName({ ...line, role })}
              </Text>
              <IconButton
                icon="trash-2"
                color="secondary"
                label={t('lines.remove', { role })}
                onPress={() => remove(index)}
              />
            </Row>
            <LineFields
              control={control}
              line={line}
              getName={(name) => `lines.${index}.${name}` as const}
              hasClaimSwitch
            />
          </Card>
        );
      })}
      <Button
        variant="tinted"
        icon="plus"
        label={t('lines.add')}
        onPress={() => setIsChoosing(true)}
      />
      <PositionSheet
        isOpen={isChoosing}
        onClose={() => setIsChoosing(false)}
        onSelect={(position) =>
          append(buildNewLine(position, form.getValues()), {
            focusName: `lines.${fields.length}.${position ? 'shiftCount' : 'role'}`,
          })
        }
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  header: { marginVertical: -spacing.sm, marginRight: -spacing.sm },
  title: { flex: 1 },
});
