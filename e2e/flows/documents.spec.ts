import moment from 'moment-timezone';

import type { Certification, Me } from '../../src/services/api/generated';
import { pressButton } from '../support/clockIn';
import { pickPhoto } from '../support/files';
import { expect, test } from '../support/fixtures';

test('acceptance check 11: certification expiry', async ({ page, phone }) => {
  const api = await phone.launchSignedIn('staff');
  const { timeZone } = await api.get<Me>('/me');
  const expiresAt = moment.tz(timeZone).add(20, 'days').format('YYYY-MM-DD');
  await pressButton(page, 'Certificates');
  await pressButton(page, 'Add a certification');
  await pickPhoto(page);
  await page.getByRole('radio', { name: 'First aid at work' }).click();
  await page.getByLabel('Expiry date').fill(expiresAt);

  await pressButton(page, 'Upload');

  const row = page.getByRole('button', { name: /^First aid at work/ });
  await expect(row).toContainText('Expiring');
  await expect(row).toContainText('Expires in 20 days');
  expect(
    await api.findItem<Certification>(
      '/certifications',
      ({ name }) => name === 'First aid at work',
    ),
  ).toMatchObject({ status: 'expiring', contentType: 'image/jpeg' });
});

test('a reviewer verifies a certification from the queue', async ({
  page,
  phone,
}) => {
  await phone.launchSignedIn('admin');
  await page.getByRole('button', { name: /^Review 2 certifications/ }).click();
  await page
    .getByRole('button', { name: /First aid at work Expires/ })
    .first()
    .click();

  await pressButton(page, 'Verify');

  await expect(page.getByRole('tab', { name: 'To review · 1' })).toBeVisible();
});

test('the photo of a certification can be enlarged', async ({
  page,
  phone,
}) => {
  await phone.launchSignedIn('staff');
  await page.getByRole('button', { name: /^Renew Personal licence/ }).click();
  await pressButton(page, 'View full screen');

  await pressButton(page, 'Zoom in or out');

  const photo = page.getByRole('img', { name: 'Personal licence' }).last();
  await expect
    .poll(() =>
      photo.evaluate(
        (image) => image.getBoundingClientRect().width / image.clientWidth,
      ),
    )
    .toBeGreaterThan(2);
});
