import { pressButton, waitForHeading } from '../support/clockIn';
import { pickPhoto } from '../support/files';
import { expect, test } from '../support/fixtures';

const DESCRIPTION = 'A guest fainted near the stage.';

test('a manager reports an incident with a photo, and an admin opens it', async ({
  page,
  phone,
  secondPhone,
}) => {
  await phone.launchSignedIn('manager');
  await phone.navigate('IncidentForm');
  await pressButton(page, 'Event');
  await page.getByRole('radio', { name: /^Winter Gala/ }).click();
  await page.getByRole('radio', { name: 'High' }).click();
  await page.getByRole('textbox', { name: 'What happened' }).fill(DESCRIPTION);
  await pressButton(page, 'Add photo');
  await pickPhoto(page);
  await page.getByRole('button', { name: 'Remove photo 1' }).waitFor();

  await pressButton(page, 'Send report');

  await waitForHeading(page, 'Incident');
  await secondPhone.launchSignedIn('admin');
  await secondPhone.navigate('Incidents');
  await secondPhone.page.getByText(DESCRIPTION).click();
  const photo = secondPhone.page.getByRole('img', { name: 'Photo 1' });
  await expect
    .poll(() => photo.evaluate((image: HTMLImageElement) => image.naturalWidth))
    .toBeGreaterThan(0);
});
