import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, Screen } from '@/components';
import type { ScreenProps } from '@/navigation/routes';

import { EventPicker } from './liveMap/EventPicker';
import { LiveMapView } from './liveMap/LiveMapView';

export function LiveMapScreen({ route, navigation }: ScreenProps<'LiveMap'>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const eventId = route.params?.eventId;

  return (
    <Screen layout="fill" isEdgeToEdge>
      <LiveMapView
        eventId={eventId}
        topInset={insets.top}
        controls={
          <>
            <IconButton
              variant="floating"
              icon="arrow-left"
              label={t('actions.back')}
              onPress={navigation.goBack}
            />
            <EventPicker
              eventId={eventId}
              onChange={(nextEventId) =>
                navigation.setParams({ eventId: nextEventId })
              }
            />
          </>
        }
      />
    </Screen>
  );
}
