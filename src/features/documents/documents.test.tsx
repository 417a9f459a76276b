import {
  act,
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';

import { MAX_FILE_SIZE_BYTES } from '@/features/files/fileRules';
import {
  buildCertification,
  buildDocument,
  STORED_FILE,
} from '@test/documents';
import { createFakeServer, refuse, timeOut } from '@test/fakeServer';
import { renderApp } from '@test/renderApp';
import { ADMIN_PERMISSIONS, buildUser } from '@test/users';

const PDF = {
  uri: 'file:///cache/scan.pdf',
  name: 'scan.pdf',
  mimeType: 'application/pdf',
  sizeBytes: MAX_FILE_SIZE_BYTES,
};
const DETAIL_SCREEN = ['Certification', { certificationId: 'certification-1' }];
const REVIEWER = buildUser({ id: 'admin-1', permissions: ADMIN_PERMISSIONS });

function renderScreen(route, { user, ...overrides } = {}) {
  const certification = buildCertification(overrides);
  const server = createFakeServer();
  server.on('GET /certifications', { items: [certification] });
  server.on('GET /certifications/:id', certification);
  server.on('GET /certifications/names', { items: ['First aid at work'] });
  server.on('POST /certifications', certification);
  server.on('PATCH /certifications/:id', certification);
  server.on('DELETE /certifications/:id', {});
  server.on('POST /certifications/:id/:decision', certification);
  server.on('GET /documents', { items: [buildDocument()] });
  server.on('POST /documents', buildDocument());
  server.on('POST /files', STORED_FILE);
  return renderApp({ server, user, screen: route });
}

async function press(name, role = 'button') {
  await userEvent.press((await screen.findAllByRole(role, { name })).at(-1));
}

async function pickFile() {
  await press('Add a certification');
  await press(/Choose a file/);
}

async function renderFilledForm() {
  const app = await renderScreen(['CertificationForm', { file: PDF }]);
  await press('First aid at work', 'radio');
  fireEvent.changeText(screen.getByLabelText('Expiry date'), '2028-05-01');
  return app;
}

const getBodies = (server, route) =>
  server.getRequests(route).map(({ body }) => body);

describe('picking a file', () => {
  test('offers the settings when the camera is denied', async () => {
    const { device } = await renderScreen(['Certifications']);
    device.filePicker.setResult({ status: 'permissionDenied' });
    await press('Add a certification');
    await press('Take a photo');

    await press('Open settings');

    expect(device.system.getSettingsOpenCount()).toBe(1);
  });

  test.each([
    [MAX_FILE_SIZE_BYTES, 'Certification type'],
    [MAX_FILE_SIZE_BYTES + 1, 'That file is too large'],
  ])('a file of %d bytes leads to "%s"', async (sizeBytes, expectedText) => {
    const { device } = await renderScreen(['Certifications']);
    const file = { ...PDF, sizeBytes };
    device.filePicker.setResult({ status: 'picked', file });

    await pickFile();

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('adding a certification', () => {
  test('saves it with the uploaded file', async () => {
    const { server } = await renderFilledForm();

    await press('Upload');

    await screen.findByText('Certification saved');
    expect(getBodies(server, 'POST /certifications')).toEqual([
      {
        name: 'First aid at work',
        issuedAt: null,
        expiresAt: '2028-05-01',
        fileRef: STORED_FILE.id,
      },
    ]);
  });

  test('uploads nothing while a field is missing', async () => {
    const { server } = await renderScreen(['CertificationForm', { file: PDF }]);

    await press('Upload');

    await screen.findByText('Choose the expiry date');
    expect(server.getRequests('POST /files')).toEqual([]);
  });

  test('shows why the server refused the file', async () => {
    const { server } = await renderFilledForm();
    server.on('POST /files', refuse(415, 'corrupt_file', 'It is damaged.'));

    await press('Upload');

    expect(await screen.findByText('It is damaged.')).toBeOnTheScreen();
  });

  test('saves nothing after the upload is cancelled', async () => {
    const { server } = await renderFilledForm();
    let finishUpload;
    server.on(
      'POST /files',
      () => new Promise((resolve) => (finishUpload = resolve)),
    );
    await press('Upload');

    await press('Cancel upload');
    await act(async () => finishUpload(STORED_FILE));

    await screen.findByRole('button', { name: 'Upload' });
    expect(server.getRequests('POST /certifications')).toEqual([]);
  });

  test('retries a failed save without uploading again', async () => {
    const { server } = await renderFilledForm();
    server.on('POST /certifications', timeOut());
    await press('Upload');
    await screen.findByRole('button', { name: 'Retry' });
    server.on('POST /certifications', buildCertification());

    await press('Retry');

    await screen.findByText('Certification saved');
    expect(server.getRequests('POST /files')).toHaveLength(1);
  });

  test('uploads again once the server has purged the file', async () => {
    const { server } = await renderFilledForm();
    server.on('POST /certifications', refuse(422, 'invalid_file_ref', 'Gone'));
    await press('Upload');
    await screen.findByText('Gone');

    await press('Upload');

    await waitFor(() =>
      expect(server.getRequests('POST /files')).toHaveLength(2),
    );
  });
});

test('adds a document without an expiry', async () => {
  const { server } = await renderScreen(['DocumentForm', { file: PDF }]);
  await press('Photo ID', 'radio');

  await press('Upload');

  await screen.findByText('Document saved');
  expect(getBodies(server, 'POST /documents')).toEqual([
    { type: 'Photo ID', expiresAt: null, fileRef: STORED_FILE.id },
  ]);
});

describe('an own certification', () => {
  test('is replaced with a new file', async () => {
    const { server } = await renderScreen(DETAIL_SCREEN);
    await press('Replace');
    await press('Take a photo');

    await press('Upload');

    await screen.findByText('Certification saved');
    expect(getBodies(server, 'PATCH /certifications/:id')).toMatchObject([
      { name: 'Personal licence', fileRef: STORED_FILE.id },
    ]);
  });

  test('is deleted after a confirmation', async () => {
    const { server } = await renderScreen(DETAIL_SCREEN);
    await press('More actions');
    await press('Delete');
    await screen.findByText('Delete Personal licence?');

    await press('Delete');

    await screen.findByText('Personal licence deleted');
    expect(server.getRequests('DELETE /certifications/:id')).toHaveLength(1);
  });

  test('opens its PDF with the phone', async () => {
    const { device } = await renderScreen(DETAIL_SCREEN);

    await press('Open scan.pdf');

    expect(device.fileDownloader.openedFiles).toMatchObject([
      { url: `${device.apiUrl}/files/file-1`, mimeType: 'application/pdf' },
    ]);
  });

  test('is on Home when it is expiring', async () => {
    await renderScreen(undefined, { status: 'expiring', daysLeft: 20 });

    expect(await screen.findByText('Renew Personal licence')).toBeOnTheScreen();
  });

  test('cannot be verified by its owner', async () => {
    await renderScreen(DETAIL_SCREEN, {
      user: REVIEWER,
      userId: REVIEWER.id,
      reviewStatus: 'pending',
    });

    await screen.findByRole('button', { name: 'Replace' });
    expect(screen.queryByRole('button', { name: 'Verify' })).toBeNull();
  });
});

test('deletes the picked files when the session ends', async () => {
  const { device, server } = await renderScreen(DETAIL_SCREEN);
  server.on('POST /files', refuse(401, 'session_expired', 'Expired'));
  await press('Replace');
  await press('Take a photo');
  expect(device.filePicker.pickedFiles).toHaveLength(1);

  await press('Upload');

  await waitFor(() => expect(device.filePicker.pickedFiles).toEqual([]));
});

describe('a reviewer', () => {
  const pending = { user: REVIEWER, reviewStatus: 'pending' };

  test('sees no "Valid" badge on an unverified certification', async () => {
    await renderScreen(DETAIL_SCREEN, { ...pending, status: 'valid' });

    await screen.findByText('In review');

    expect(screen.queryByText('Valid')).toBeNull();
  });

  test('verifies the version that they saw', async () => {
    const { server } = await renderScreen(DETAIL_SCREEN, pending);

    await press('Verify');

    expect(getBodies(server, 'POST /certifications/:id/verify')).toEqual([
      { version: 3 },
    ]);
  });

  test('rejects with a reason', async () => {
    const { server } = await renderScreen(DETAIL_SCREEN, pending);
    await press('Reject');
    await press('Hard to read');

    await press('Reject certification');

    await screen.findByText('Personal licence rejected');
    expect(getBodies(server, 'POST /certifications/:id/reject')).toEqual([
      { version: 3, reason: 'Hard to read' },
    ]);
  });
});
