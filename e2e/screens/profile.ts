import type { Scene } from '../screenChecks/scene';

export const scenes: Scene[] = [
  {
    screen: 'profile',
    login: 'staff',
    route: 'Profile',
    dataStates: ['offline'],
  },
  {
    screen: 'personal-details',
    login: 'staff',
    route: 'PersonalDetails',
    dataStates: ['offline'],
  },
  {
    screen: 'change-password',
    login: 'staff',
    route: 'ChangePassword',
    dataStates: ['offline'],
  },
  { screen: 'privacy', login: 'staff', route: 'Privacy' },
  {
    screen: 'privacy',
    state: 'request-deletion',
    login: 'staff',
    route: 'Privacy',
    prepare: ({ page }) =>
      page.getByRole('button', { name: 'Request account deletion' }).click(),
  },
  {
    screen: 'privacy',
    state: 'deletion-requested',
    login: 'staff',
    route: 'Privacy',
    changesData: true,
    prepare: async ({ page }) => {
      await page
        .getByRole('button', { name: 'Request account deletion' })
        .click();
      await page.getByRole('button', { name: 'Request deletion' }).click();
      await page
        .getByRole('button', { name: 'Keep my account' })
        .scrollIntoViewIfNeeded();
    },
  },
];
