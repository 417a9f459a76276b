import type { TrainingAssignment } from '../../src/services/api/generated';
import { pressButton } from '../support/clockIn';
import { expect, test } from '../support/fixtures';
import {
  answerQuiz,
  CORRECT_ANSWER_INDEXES,
  WRONG_ANSWER_INDEXES,
} from '../support/training';

test('staff fail a quiz, try again and pass with a score', async ({
  page,
  phone,
}) => {
  const contentRequestUrls: string[] = [];
  await page.route('https://example.com/**', (route) => {
    contentRequestUrls.push(route.request().url());
    return route.abort();
  });
  const api = await phone.launchSignedIn('staff');

  await pressButton(page, /Complete your training/);
  await pressButton(page, 'Answer the questions');
  await answerQuiz(page, WRONG_ANSWER_INDEXES);
  await expect(page.getByText('33%', { exact: true })).toBeVisible();
  await pressButton(page, 'Try again');
  await answerQuiz(page, CORRECT_ANSWER_INDEXES);
  await expect(page.getByRole('heading', { name: 'You passed' })).toBeVisible();
  await pressButton(page, 'Done');

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  await expect(page.getByText('Complete your training')).toBeHidden();
  const assignment = await api.findItem<TrainingAssignment>(
    '/training-assignments',
    ({ moduleTitle }) => moduleTitle === 'Allergen awareness',
  );
  expect(assignment).toMatchObject({ status: 'completed', score: 100 });
  expect(contentRequestUrls).toEqual([]);
});

test('an admin creates a module and assigns it to a person', async ({
  page,
  phone,
}) => {
  await phone.launchSignedIn('admin');
  await phone.navigate('TrainingModules');

  await pressButton(page, 'New module');
  await page.getByRole('textbox', { name: 'Title' }).fill('Cash handling');
  await page
    .getByRole('textbox', { name: 'Link to the content' })
    .fill('https://example.com/cash');
  await pressButton(page, 'Save module');
  await pressButton(page, 'Assign training');
  await page.getByLabel('Search people', { exact: true }).fill('maya');
  await page.getByRole('checkbox', { name: /Maya Rossi/ }).click();
  await pressButton(page, /^Continue/);
  await pressButton(page, 'Assign');

  await expect(
    page.getByRole('button', { name: /Maya Rossi.*Due/ }),
  ).toBeVisible();
});
