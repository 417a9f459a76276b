import { yupResolver } from '@hookform/resolvers/yup';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  QueryView,
  Screen,
  SkeletonSummary,
  StackHeader,
} from '@/components';
import { useAgencyDate } from '@/hooks/useAgencyDate';
import { useRefreshAll } from '@/hooks/useRefreshAll';
import { useWrite } from '@/hooks/useWrite';
import type { ScreenProps } from '@/navigation/routes';
import {
  useCreatePayRunMutation,
  useListPayRunsQuery,
  usePreviewPayRunQuery,
  type PayRunDates,
} from '@/services/api/generated';

import { RunDateFields } from './components/RunDateFields';
import { RunPreview } from './components/RunPreview';
import { listDatePresets, runDatesSchema } from './runDates';

export function NewPayRunScreen({ navigation }: ScreenProps<'NewPayRun'>) {
  const { t } = useTranslation('payroll');
  const refresh = useRefreshAll();
  const runsQuery = useListPayRunsQuery({});
  const presets = listDatePresets(
    useAgencyDate(),
    runsQuery.data?.items[0]?.to,
  );
  const [defaultPreset] = presets;
  // The default follows the latest run as it loads, until the user chooses dates.
  const form = useForm<PayRunDates>({
    resolver: yupResolver(runDatesSchema),
    values: { from: defaultPreset.from, to: defaultPreset.to },
    resetOptions: { keepDirtyValues: true },
  });
  const { control, setValue, trigger } = form;
  const [from, to] = useWatch({ control, name: ['from', 'to'] });
  const dates = { from, to };
  const isValid = runDatesSchema.isValidSync(dates);
  const previewQuery = usePreviewPayRunQuery(
    isValid && !runsQuery.isLoading ? dates : skipToken,
  );

  // The error under `to` also depends on `from`.
  useEffect(() => void trigger(), [from, to, trigger]);

  const [createPayRun] = useCreatePayRunMutation();
  const create = useWrite(
    (payRunDates: PayRunDates) => createPayRun({ payRunDates }).unwrap(),
    {
      form,
      successMessage: t('newRun.created'),
      onSuccess: ({ id }) => navigation.replace('PayRun', { payRunId: id }),
    },
  );

  const selectDates = (preset: PayRunDates) => {
    setValue('from', preset.from, { shouldDirty: true });
    setValue('to', preset.to, { shouldDirty: true });
  };

  return (
    <Screen
      header={
        <StackHeader title={t('newRun.title')} subtitle={t('beforeTax')} />
      }
      footer={
        <Button
          label={t('newRun.create')}
          isDisabled={!isValid || !previewQuery.currentData?.lineCount}
          isLoading={create.isPending}
          requiresConnection
          onPress={form.handleSubmit(create.run)}
        />
      }
      onRefresh={refresh}
    >
      <RunDateFields
        control={control}
        dates={dates}
        presets={presets}
        onSelectPreset={selectDates}
      />
      {isValid && (
        <QueryView query={previewQuery} skeleton={<SkeletonSummary />}>
          {(preview) => (
            <RunPreview
              preview={preview}
              onOpenState={(state) =>
                navigation.navigate('PayRunShifts', { ...dates, state })
              }
            />
          )}
        </QueryView>
      )}
    </Screen>
  );
}
