import { act, waitFor } from '@testing-library/react-native';
import { useEffect } from 'react';

import { renderApp, TEST_SESSION_TOKEN } from '@test/renderApp';
import { buildFeatures } from '@test/testFeatures';

import { useDownload, useDownloadSource } from './useDownload';
import { useUpload } from './useUpload';

async function renderHookInApp(useHook) {
  const result = {};
  function Home() {
    const value = useHook();
    useEffect(() => {
      result.current = value;
    });
    return null;
  }
  return { result, ...(await renderApp({ features: buildFeatures(Home) })) };
}

test('an upload posts the file with the session token', async () => {
  const { result, server } = await renderHookInApp(useUpload);
  server.on('POST /files', ({ token, body }) => ({
    token,
    file: body.get('file'),
  }));

  const response = await act(() =>
    result.current.upload({ url: '/files', file: { name: 'licence.pdf' } }),
  );

  expect(response).toEqual({ token: TEST_SESSION_TOKEN, file: 'licence.pdf' });
});

test('a download passes the full URL and the session token', async () => {
  const { result, device } = await renderHookInApp(useDownload);

  await result.current.openFile({ path: '/files/a', fileName: 'licence.pdf' });

  expect(device.fileDownloader.openedFiles).toMatchObject([
    { url: `${device.apiUrl}/files/a`, sessionToken: TEST_SESSION_TOKEN },
  ]);
});

test('an image source carries the token in a header, not in its URL', async () => {
  const useSource = () => useDownloadSource('/files/a');
  const { result, device } = await renderHookInApp(useSource);

  await waitFor(() =>
    expect(result.current).toEqual({
      uri: `${device.apiUrl}/files/a`,
      headers: { Authorization: `Bearer ${TEST_SESSION_TOKEN}` },
    }),
  );
});
