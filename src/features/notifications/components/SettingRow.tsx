import { useTranslation } from 'react-i18next';

import { IconTile, SwitchRow } from '@/components';
import { useWrite } from '@/hooks/useWrite';
import {
  api,
  useUpdateNotificationSettingMutation,
  type NotificationSetting,
} from '@/services/api/generated';
import { useAppDispatch } from '@/store/hooks';

import { GROUP_APPEARANCES } from '../appearance';

export function SettingRow({ setting }: { setting: NotificationSetting }) {
  const { t } = useTranslation('notifications');
  const dispatch = useAppDispatch();
  const [updateSetting] = useUpdateNotificationSettingMutation();
  const { group, isEnabled } = setting;
  const update = useWrite(
    (value: boolean) =>
      updateSetting({
        notificationSetting: { group, isEnabled: value },
      }).unwrap(),
    {
      onSuccess: (settings) =>
        dispatch(
          api.util.updateQueryData(
            'listNotificationSettings',
            undefined,
            () => settings,
          ),
        ),
    },
  );

  return (
    <SwitchRow
      leading={<IconTile {...GROUP_APPEARANCES[group]} />}
      title={t(`groups.${group}.title`)}
      subtitle={t(`groups.${group}.description`)}
      value={update.isPending ? !isEnabled : isEnabled}
      isDisabled={update.isOffline}
      onChange={update.run}
    />
  );
}
