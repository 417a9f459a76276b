import { randomUUID } from 'node:crypto';

import type { Message, Thread } from '../../src/services/api/generated';
import type { ApiClient } from '../support/apiClient';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/phone';

const DELIVERY_TIMEOUT_MS = 2000;

async function findThreadId(api: ApiClient, title: string): Promise<string> {
  return (
    await api.findItem<Thread>('/threads', (thread) => thread.title === title)
  ).id;
}

async function sendMessage({ page }: Phone, text: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

test('acceptance check 9: chat', async ({
  page,
  phone,
  secondPhone,
  server,
}) => {
  const text = 'Doors open at seven';
  server.startJobs();
  const pushRegistration = page.waitForResponse('**/push-token');
  const socketHandshake = page.waitForEvent('websocket');
  await phone.launchSignedIn('staff');
  await Promise.all([pushRegistration, socketHandshake]);
  await page.getByRole('tab', { name: 'Messages' }).click();
  const managerApi = await secondPhone.launchSignedIn('manager');
  await secondPhone.navigate('Chat', {
    threadId: await findThreadId(managerApi, 'Maya Rossi'),
  });

  await sendMessage(secondPhone, text);

  const toast = page.getByRole('button', {
    name: `Sam Ward ${text}`,
    exact: true,
  });
  await expect(toast).toBeVisible({ timeout: DELIVERY_TIMEOUT_MS });
  await toast.click();
  await expect(page.getByRole('heading', { name: 'Sam Ward' })).toBeVisible();
  await expect(secondPhone.page.getByText(/· Read$/).last()).toBeVisible();
  await expect
    .poll(() => server.listDeliveries())
    .toContainEqual(expect.objectContaining({ channel: 'push', text }));

  await sendMessage(phone, 'See you there');
  await expect(
    secondPhone.page.getByText('See you there', { exact: true }),
  ).toBeVisible({
    timeout: DELIVERY_TIMEOUT_MS,
  });
});

test('a message written offline survives a restart and is stored once', async ({
  page,
  phone,
}) => {
  const api = await phone.launchSignedIn('staff');
  const threadId = await findThreadId(api, 'Sam Ward');
  await phone.navigate('Chat', { threadId });
  await page.getByRole('textbox', { name: 'Message' }).waitFor();
  await phone.setState({ connectivity: 'offline' });
  await sendMessage(phone, 'At the gate now');
  await expect(page.getByText('Sending')).toBeVisible();

  await page.reload();
  await page.getByRole('tab', { name: 'Home' }).waitFor();
  await phone.setState({ connectivity: 'online' });

  await expect
    .poll(async () => {
      const messages = await api.listItems<Message>(
        `/threads/${threadId}/messages`,
      );
      return messages.filter(({ text }) => text === 'At the gate now');
    })
    .toEqual([expect.objectContaining({ offline: true })]);
});

test('a long conversation opens at its end and pages backwards', async ({
  page,
  phone,
}) => {
  const api = await phone.launchSignedIn('staff');
  const threadId = await findThreadId(api, 'Sam Ward');
  for (let index = 1; index <= 70; index += 1) {
    await api.post(`/threads/${threadId}/messages`, {
      id: randomUUID(),
      text: `Update ${index}`,
      sentAt: new Date().toISOString(),
    });
  }

  await phone.navigate('Chat', { threadId });

  await expect(page.getByText('Update 70', { exact: true })).toBeInViewport();
  await page.mouse.move(195, 400);
  await expect(async () => {
    await page.mouse.wheel(0, -400);
    await expect(page.getByText('Update 1', { exact: true })).toBeInViewport({
      timeout: 300,
    });
  }).toPass({ intervals: [0], timeout: 30_000 });
});
