import type { Thread } from '../../src/services/api/generated';
import {
  DETAIL_STATES,
  LIST_STATES,
  type Scene,
  type SceneContext,
} from '../screenChecks/scene';

async function getTeamThread({ api }: SceneContext): Promise<object> {
  const thread = await api.findItem<Thread>(
    '/threads',
    ({ type, lastMessage }) => type === 'event' && lastMessage !== null,
  );
  return { threadId: thread.id };
}

export const scenes: Scene[] = [
  {
    screen: 'messages',
    login: 'staff',
    route: 'Messages',
    dataStates: LIST_STATES,
  },
  {
    screen: 'messages',
    state: 'no-matches',
    login: 'staff',
    route: 'Messages',
    prepare: ({ page }) => page.getByRole('searchbox').fill('Regatta'),
  },
  {
    screen: 'chat',
    login: 'staff',
    route: 'Chat',
    getParams: getTeamThread,
    dataStates: LIST_STATES,
    changesData: true,
  },
  {
    screen: 'chat',
    state: 'sending',
    login: 'staff',
    route: 'Chat',
    getParams: getTeamThread,
    changesData: true,
    prepare: async ({ page, phone }) => {
      await phone.setState({ connectivity: 'offline' });
      await page
        .getByRole('textbox', { name: 'Message' })
        .fill('At the gate now');
      await page.getByRole('button', { name: 'Send', exact: true }).click();
    },
  },
  {
    screen: 'new-message',
    login: 'staff',
    route: 'NewMessage',
    dataStates: LIST_STATES,
  },
  {
    screen: 'thread-members',
    login: 'staff',
    route: 'ThreadMembers',
    getParams: getTeamThread,
    dataStates: DETAIL_STATES,
  },
];
