import type { IsoDate } from '@/formatting';
import type { GapCounts } from '@/services/api/generated';

export type EventTab = 'roster' | 'map' | 'details';

export type PersonPickerParams = { eventId: string } & (
  { mode: 'fill' | 'replace'; shiftId: string } | { mode: 'walkIn' }
);

declare module '@/navigation/routes' {
  interface RootParamList {
    /** The roster feature registers this screen. */
    Event: { eventId: string; tab?: EventTab };
    /** `date` is a new event's date. VenueForm returns a new venue in `venueId`. */
    EventForm:
      { eventId?: string; date?: IsoDate; venueId?: string } | undefined;
    /** A line has no id of its own, so it is found by any of its shifts. */
    ShiftLine: { eventId: string; shiftIds: string[] };
    ShiftLineForm: { eventId: string; shiftIds?: string[] };
    PersonPicker: PersonPickerParams;
    FillProposals: { eventId: string };
    Readiness: { eventId: string; gap: keyof GapCounts };
    Venues: undefined;
    VenueForm: { venueId?: string; isForEvent?: boolean } | undefined;
    Positions: undefined;
    PositionForm: { positionId?: string } | undefined;
    PositionMembers: { positionId: string };
  }
}
