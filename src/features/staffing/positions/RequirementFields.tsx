import { useEffect, useEffectEvent, useState } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { IconButton, Input, MultiSelectField, Section } from '@/components';
import { usePagedList } from '@/hooks/usePagedList';
import { MAX_PAGE_SIZE, useWholeList } from '@/hooks/useWholeList';
import { api, useListCertificationNamesQuery } from '@/services/api/generated';

import type { PositionValues, ValidPositionValues } from './positionValues';

interface RequirementFieldsProps {
  form: UseFormReturn<PositionValues, unknown, ValidPositionValues>;
}

export function RequirementFields({ form }: RequirementFieldsProps) {
  const { t } = useTranslation('staffing');
  const { control } = form;
  const knownNames = useListCertificationNamesQuery().data?.items ?? [];
  const modules = useWholeList(
    usePagedList(api.endpoints.listTrainingModules, { limit: MAX_PAGE_SIZE }),
  );
  const requiredNames = useWatch({ control, name: 'certificationNames' });
  const names = [...new Set([...knownNames, ...requiredNames])];

  // A requirement matches certifications by name, so a known spelling is reused.
  const requireCertification = (typedName: string) => {
    const name =
      names.find((known) => known.toLowerCase() === typedName.toLowerCase()) ??
      typedName;
    form.setValue(
      'certificationNames',
      [...new Set([...requiredNames, name])],
      { shouldDirty: true },
    );
  };

  return (
    <Section title={t('positions.requirements')}>
      <MultiSelectField
        control={control}
        name="certificationNames"
        label={t('positions.certifications')}
        hint={t('positions.certificationsHint')}
        placeholder={t('positions.none')}
        icon="award"
        options={names.map((name) => ({ value: name, label: name }))}
        renderSheetHeader={() => (
          <CertificationInput onAdd={requireCertification} />
        )}
      />
      <MultiSelectField
        control={control}
        name="moduleIds"
        label={t('positions.training')}
        hint={modules.error?.message}
        placeholder={t('positions.none')}
        icon="book-open"
        options={modules.items.map(({ id, title }) => ({
          value: id,
          label: title,
        }))}
      />
    </Section>
  );
}

function CertificationInput({ onAdd }: { onAdd: (name: string) => void }) {
  const { t } = useTranslation(['staffing', 'common']);
  const [text, setText] = useState('');
  const name = text.trim();
  const addName = () => {
    if (name === '') return;
    onAdd(name);
    setText('');
  };
  // Closing the sheet unmounts the input, which must not discard a typed name.
  const addNameOnUnmount = useEffectEvent(addName);
  useEffect(() => () => addNameOnUnmount(), []);

  return (
    <Input
      aria-label={t('positions.newCertification')}
      placeholder={t('positions.newCertification')}
      autoCapitalize="words"
      enterKeyHint="done"
      value={text}
      onChangeText={setText}
      onSubmitEditing={addName}
      action={
        <IconButton
          icon="plus"
          color="primary"
          label={t('common:actions.add')}
          isDisabled={name === ''}
          onPress={addName}
        />
      }
    />
  );
}
