import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Section, StepperField, SwitchField, TextField } from '@/components';
import type { Coordinates } from '@/device';

import { formatCoordinates, parseCoordinates } from './coordinates';
import { CurrentLocationButton } from './CurrentLocationButton';
import { GeofenceMap } from './GeofenceMap';
import { RADIUS_RANGE_M, type VenueValues } from './venueValues';

const RADIUS_STEP_M = 25;

/** The map, the button and the text field all set the same `coordinates` value. */
export function GeofenceFields({ form }: { form: UseFormReturn<VenueValues> }) {
  const { t } = useTranslation('staffing');
  const { control } = form;
  const [coordinates, radiusM] = useWatch({
    control,
    name: ['coordinates', 'radiusM'],
  });
  const setPosition = (position: Coordinates) =>
    form.setValue('coordinates', formatCoordinates(position), {
      shouldDirty: true,
      shouldValidate: true,
    });

  return (
    <Section title={t('venues.area')}>
      <CurrentLocationButton onLocate={setPosition} />
      <GeofenceMap
        position={parseCoordinates(coordinates)}
        radiusM={radiusM}
        onChange={setPosition}
      />
      <StepperField
        control={control}
        name="radiusM"
        label={t('venues.radius')}
        hint={t('venues.radiusHint')}
        unit={t('venues.radiusUnit')}
        step={RADIUS_STEP_M}
        {...RADIUS_RANGE_M}
      />
      <TextField
        control={control}
        name="coordinates"
        label={t('venues.coordinates')}
        hint={t('venues.coordinatesHint')}
        placeholder={t('venues.coordinatesPlaceholder')}
        keyboardType="numbers-and-punctuation"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <SwitchField
        control={control}
        name="weakGps"
        label={t('venues.weakGps')}
        hint={t('venues.weakGpsHint')}
      />
    </Section>
  );
}
