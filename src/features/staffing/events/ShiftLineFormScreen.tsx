import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Field,
  FormScreen,
  PickerValue,
  SkeletonForm,
  Touchable,
} from '@/components';
import { useWrite } from '@/hooks/useWrite';
import type { ScreenProps } from '@/navigation/routes';
import {
  useGetEventQuery,
  type Event,
  type Position,
  type ShiftLine,
} from '@/services/api/generated';

import { MissingLineScreen } from '../components/MissingLineScreen';
import { PendingScreen } from '../components/PendingScreen';
import { VenueTimeNote } from '../components/VenueTimeNote';
import { countBookedShifts, findLine } from '../shiftLines';
import { buildResolver } from '../validation';
import { LineFields } from './LineFields';
import {
  buildNewLine,
  getPositionValues,
  lineSchema,
  toLineInput,
  toLineValues,
  toPeriod,
  type LineValues,
  type ValidLineValues,
} from './lineValues';
import { PositionSheet } from './PositionSheet';
import { useSaveLine } from './useSaveLine';

export function ShiftLineFormScreen({ route }: ScreenProps<'ShiftLineForm'>) {
  const { t } = useTranslation('staffing');
  const { eventId, shiftIds } = route.params;
  const query = useGetEventQuery({ eventId });
  const event = query.currentData;
  const title = t(shiftIds ? 'lineForm.editTitle' : 'lines.add');
  if (!event)
    return (
      <PendingScreen
        skeleton={<SkeletonForm />}
        title={title}
        queries={[query]}
      />
    );

  const line = shiftIds && findLine(event, shiftIds);
  if (shiftIds && !line) return <MissingLineScreen title={title} />;
  return <LineEditor title={title} event={event} line={line} />;
}

interface LineEditorProps {
  title: string;
  event: Event;
  line?: ShiftLine;
}

function LineEditor({ title, event, line }: LineEditorProps) {
  const { t } = useTranslation('staffing');
  const saveLine = useSaveLine(event.id, line);
  const [isChoosing, setIsChoosing] = useState(!line);
  const { timeZone } = event.venue;
  const form = useForm<LineValues, unknown, ValidLineValues>({
    resolver: buildResolver(lineSchema),
    defaultValues: line
      ? toLineValues(line, timeZone)
      : buildNewLine(null, toPeriod(event, timeZone)),
  });
  const values = useWatch({
    control: form.control,
    compute: (all: LineValues) => all,
  });
  const positionText = values.positionId ? values.role : t('lines.otherRole');

  const save = useWrite(
    (valid: ValidLineValues) => saveLine(toLineInput(valid)),
    {
      form,
      successMessage: t(line ? 'lineForm.saved' : 'lineForm.added'),
    },
  );

  const saveUnlessBelowBooked = async (valid: ValidLineValues) => {
    const bookedCount = line ? countBookedShifts(line) : 0;
    if (valid.shiftCount < bookedCount) {
      form.setError('shiftCount', {
        message: t('validation.countBelowBooked', { count: bookedCount }),
      });
      return;
    }
    await save.run(valid);
  };

  const selectPosition = (position: Position | null) => {
    if ((position?.id ?? null) === values.positionId) return;
    form.reset(
      { ...values, ...getPositionValues(position) },
      { keepDefaultValues: true },
    );
  };

  return (
    <FormScreen
      title={title}
      subtitle={event.name}
      submitLabel={t(line ? 'lineForm.save' : 'lines.add')}
      form={form}
      save={{ ...save, run: saveUnlessBelowBooked }}
    >
      <Field label={t('lineForm.position')}>
        <Touchable
          aria-label={`${t('lineForm.position')}, ${positionText}`}
          onPress={() => setIsChoosing(true)}
        >
          <PickerValue icon="briefcase" text={positionText} hasChevron />
        </Touchable>
      </Field>
      <LineFields
        control={form.control}
        line={values}
        getName={(name) => name}
        hasClaimSwitch={!line}
      />
      <VenueTimeNote timeZone={timeZone} />
      <PositionSheet
        isOpen={isChoosing}
        onClose={() => setIsChoosing(false)}
        selectedId={values.positionId}
        onSelect={selectPosition}
      />
    </FormScreen>
  );
}
