import type { Incident } from '../../src/services/api/generated';
import {
  DETAIL_STATES,
  LIST_STATES,
  type Scene,
  type SceneContext,
} from '../screenChecks/scene';
import { pressButton } from '../support/clockIn';
import { pickPhoto } from '../support/files';

function findIncidentParams(severity: Incident['severity']) {
  return async ({ api }: SceneContext) => {
    const isMatch = (incident: Incident) => incident.severity === severity;
    return { incidentId: (await api.findItem('/incidents', isMatch)).id };
  };
}

const detail = {
  screen: 'incident',
  login: 'manager',
  route: 'Incident',
  getParams: findIncidentParams('high'),
} as const;
const form = {
  screen: 'incident-form',
  login: 'manager',
  route: 'IncidentForm',
} as const;

export const scenes: Scene[] = [
  {
    screen: 'incidents',
    login: 'admin',
    route: 'Incidents',
    dataStates: LIST_STATES,
  },
  { ...detail, dataStates: DETAIL_STATES },
  { ...detail, state: 'resolved', getParams: findIncidentParams('low') },
  { ...form, dataStates: ['error', 'offline'] },
  {
    ...form,
    state: 'upload-failed',
    getParams: async ({ api }) => ({
      eventId: (await api.findItem('/events?period=past')).id,
    }),
    prepare: async ({ page }) => {
      await page.getByRole('radio', { name: 'High' }).click();
      await page
        .getByRole('textbox', { name: 'What happened' })
        .fill('A guest fainted near the stage. The first aider is with them.');
      await pressButton(page, 'Add photo');
      await pickPhoto(page);
      await page.getByRole('button', { name: 'Remove photo 1' }).waitFor();
      await page.route('**/files', (route) =>
        route.fulfill({
          status: 507,
          headers: { 'Access-Control-Allow-Origin': '*' },
          json: { message: 'The server has no room for this file.' },
        }),
      );
      await pressButton(page, 'Send report');
    },
  },
];
