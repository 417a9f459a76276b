import logins from '../../dev/logins.json';
import type { Scene, SceneContext } from '../screenChecks/scene';
import {
  FACE_CHECK_WAIT,
  requestCode,
  submitPassword,
} from '../support/signIn';

const UNREGISTERED_PHONE = '07400 123456';

async function openConsent({ page }: SceneContext) {
  await submitPassword(page, logins.staff);
  await page.getByText('No photo is kept').waitFor();
}

async function openForgotPassword({ page }: SceneContext) {
  await page.getByLabel('Email', { exact: true }).fill(logins.staff.email);
  await page.getByRole('button', { name: 'Forgot password' }).click();
  await page.getByText('Reset your password').waitFor();
}

export const scenes: Scene[] = [
  { screen: 'login', login: null, reachesRoute: 'Login' },
  {
    screen: 'login',
    state: 'wrong-password',
    login: null,
    async prepare({ page }) {
      const email = 'nobody@example.com';
      await submitPassword(page, { email, password: 'not the password' });
      await page.getByText(/don.t match/).waitFor();
    },
  },
  {
    screen: 'login',
    state: 'phone',
    login: null,
    prepare: ({ page }) => page.getByRole('tab', { name: 'Phone' }).click(),
  },
  {
    screen: 'login',
    state: 'offline',
    login: null,
    deviceState: { connectivity: 'offline' },
  },
  {
    screen: 'login-code',
    login: null,
    reachesRoute: 'LoginCode',
    async prepare({ page }) {
      await requestCode(page, UNREGISTERED_PHONE);
      await page.getByLabel('6-digit code').fill('482');
    },
  },
  {
    screen: 'forgot-password',
    login: null,
    reachesRoute: 'ForgotPassword',
    prepare: openForgotPassword,
  },
  {
    screen: 'forgot-password',
    state: 'sent',
    login: null,
    changesData: true,
    async prepare(context) {
      await openForgotPassword(context);
      await context.page.getByRole('button', { name: 'Send reset' }).click();
      await context.page.getByText('Check your email').waitFor();
    },
  },
  {
    screen: 'face-consent',
    login: null,
    reachesRoute: 'FaceConsent',
    changesData: true,
    prepare: openConsent,
  },
  {
    screen: 'face-enrolment',
    login: null,
    reachesRoute: 'FaceEnrolment',
    deviceState: { face: null },
    changesData: true,
    async prepare(context) {
      await openConsent(context);
      await context.page.getByRole('button', { name: 'Agree and' }).click();
    },
  },
  {
    screen: 'face-verification',
    state: 'mismatch',
    login: null,
    reachesRoute: 'FaceVerification',
    deviceState: { face: 'person-5' },
    changesData: true,
    async prepare({ page, server }) {
      await server.signIn('staff');
      await submitPassword(page, logins.staff);
      await page.getByText('2 tries left').waitFor(FACE_CHECK_WAIT);
    },
  },
];
