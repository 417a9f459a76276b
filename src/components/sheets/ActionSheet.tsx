import { View } from 'react-native';
import { useTranslation } from 'react-i18next';

import type { Tone } from '@/theme';

import type { IconName } from '../Icon';
import { ListRow } from '../ListRow';
import { useIsOffline } from '../OfflineContext';
import { Sheet, type SheetProps } from './Sheet';

export interface SheetAction {
  label: string;
  icon: IconName;
  onPress: () => void;
  description?: string;
  tone?: Tone;
  isDestructive?: boolean;
  requiresConnection?: boolean;
}

interface ActionSheetProps extends SheetProps {
  /** False entries are left out, so that an action can be conditional. */
  actions: readonly (SheetAction | false)[];
}

/** Closes, then runs the chosen action. */
export function ActionSheet({ actions, children, ...sheet }: ActionSheetProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const runAction = (action: SheetAction) => {
    sheet.onClose();
    action.onPress();
  };
  return (
    <Sheet {...sheet}>
      {children}
      <View>
        {actions
          .filter((action) => action !== false)
          .map((action) => {
            const isBlockedOffline = isOffline && action.requiresConnection;
            return (
              <ListRow
                key={action.label}
                title={action.label}
                subtitle={
                  isBlockedOffline
                    ? t('states.needsConnection')
                    : action.description
                }
                icon={action.icon}
                tone={action.tone}
                isDestructive={action.isDestructive}
                isDisabled={isBlockedOffline}
                hasChevron={false}
                onPress={() => runAction(action)}
              />
            );
          })}
      </View>
    </Sheet>
  );
}
