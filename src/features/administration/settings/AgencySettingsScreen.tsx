import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  FormScreen,
  QueryView,
  SelectField,
  SkeletonForm,
  TextField,
  type SelectOption,
} from '@/components';
import { useCurrentUser } from '@/hooks/useSession';
import { useWrite } from '@/hooks/useWrite';
import {
  useGetSettingsOptionsQuery,
  useUpdateSettingsMutation,
  type NamedCode,
  type Settings,
} from '@/services/api/generated';

import { settingsSchema } from '../schemas';

function buildCodeOptions(codes: NamedCode[]): SelectOption[] {
  return codes.map(({ code, name }) => ({
    value: code,
    label: name,
    description: code,
  }));
}

/** The server accepts aliases that it does not list, and currentTimeZone may be one. */
function buildTimeZoneOptions(
  timeZones: string[],
  currentTimeZone: string,
): SelectOption[] {
  return [...new Set([currentTimeZone, ...timeZones])].map((value) => ({
    value,
    label: value.replaceAll('_', ' '),
  }));
}

export function AgencySettingsScreen() {
  const { t } = useTranslation('administration');
  const { agencyName, timeZone, currency, phoneRegion } = useCurrentUser();
  const optionsQuery = useGetSettingsOptionsQuery();
  const [updateSettings] = useUpdateSettingsMutation();
  const form = useForm({
    resolver: yupResolver(settingsSchema),
    values: { name: agencyName, timeZone, currency, phoneRegion },
    resetOptions: { keepDirtyValues: true },
  });
  const {
    control,
    formState: { dirtyFields },
  } = form;
  // The server then tells every signed-in app, this one included, to refetch its profile.
  const save = useWrite(
    (settingsUpdate: Settings) => updateSettings({ settingsUpdate }).unwrap(),
    {
      form,
      successMessage: t('settings.saved'),
    },
  );

  return (
    <FormScreen
      title={t('settings.title')}
      form={form}
      save={save}
      canSubmit={optionsQuery.currentData !== undefined}
    >
      <QueryView query={optionsQuery} skeleton={<SkeletonForm />}>
        {({ timeZones, currencies, phoneRegions }) => (
          <>
            <TextField
              control={control}
              name="name"
              label={t('settings.name')}
              hint={t('settings.nameHint')}
              icon="briefcase"
              autoCapitalize="words"
            />
            <SelectField
              control={control}
              name="timeZone"
              label={t('settings.timeZone')}
              hint={t('settings.timeZoneHint')}
              icon="clock"
              options={buildTimeZoneOptions(timeZones, timeZone)}
            />
            <SelectField
              control={control}
              name="currency"
              label={t('settings.currency')}
              hint={t('settings.currencyHint')}
              icon="credit-card"
              options={buildCodeOptions(currencies)}
            />
            {dirtyFields.currency && (
              <Banner tone="warning" message={t('settings.currencyWarning')} />
            )}
            <SelectField
              control={control}
              name="phoneRegion"
              label={t('settings.phoneRegion')}
              hint={t('settings.phoneRegionHint')}
              icon="phone"
              options={buildCodeOptions(phoneRegions)}
            />
          </>
        )}
      </QueryView>
    </FormScreen>
  );
}
