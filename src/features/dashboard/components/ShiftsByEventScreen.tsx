import type { ComponentProps } from 'react';

import { List, Screen, StackHeader } from '@/components';

interface EventShift {
  shiftId: string;
  eventId: string;
  eventName: string;
  venueName: string;
}

interface ShiftsByEventScreenProps<Shift> extends Pick<
  ComponentProps<typeof List<Shift>>,
  'query' | 'items' | 'renderItem' | 'empty'
> {
  title: string;
  subtitle?: string;
}

/** The shifts behind one of the dashboard's counts, with a section per event. */
export function ShiftsByEventScreen<Shift extends EventShift>({
  title,
  subtitle,
  ...listProps
}: ShiftsByEventScreenProps<Shift>) {
  return (
    <Screen
      layout="fill"
      header={<StackHeader title={title} subtitle={subtitle} />}
    >
      <List
        {...listProps}
        getKey={({ shiftId }) => shiftId}
        getSection={({ eventId, eventName, venueName }) => ({
          id: eventId,
          title: eventName,
          detail: venueName,
        })}
      />
    </Screen>
  );
}
