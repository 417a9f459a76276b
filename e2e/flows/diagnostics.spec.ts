import { expect, test } from '../support/fixtures';

test.use({ expectedConsoleError: /preview/i });

test('acceptance check 12: crash recovery', async ({ page, phone, server }) => {
  const adminApi = await server.signIn('admin');
  await phone.launchSignedIn('staff');
  await page.getByRole('tab', { name: 'Schedule' }).click();

  await page.evaluate(() => window.crewpinPreview.crash());

  await expect(
    page.getByRole('heading', { name: 'Something went wrong' }),
  ).toBeVisible();
  await expect
    .poll(() => adminApi.listItems('/errors'))
    .toContainEqual(
      expect.objectContaining({
        screen: 'Schedule',
        userName: 'Maya Rossi',
        message: expect.stringMatching(/preview/i),
      }),
    );
  await page.getByRole('button', { name: 'Go home' }).click();
  await expect(page.getByText('Hi, Maya')).toBeVisible();
});
