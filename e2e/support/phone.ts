import type { Page } from '@playwright/test';

import type { PreviewState } from '../../dev/preview/previewControls';
import type { ApiClient } from './apiClient';
import {
  resolveLogin,
  type Login,
  type LoginName,
  type TestServer,
} from './testServer';

const TOKEN_STORAGE_KEY = 'secureStorage:sessionToken';
// Chromium logs refused requests and sockets itself, and the app's handling of them is what tests assert.
const BROWSER_NETWORK_LOG =
  /^(Failed to load resource|WebSocket connection to)/;
// LiteRT writes its start-up log to stderr, which its WebAssembly build maps to console.error.
const FACE_RUNTIME_LOG = /^(INFO:|WARNING: \[npu_registry)/;

/** One installation of the app: the preview in a browser page. */
export class Phone {
  readonly consoleErrors: string[] = [];

  constructor(
    readonly page: Page,
    private readonly server: TestServer,
  ) {
    page.on('pageerror', (error) => this.consoleErrors.push(String(error)));
    page.on('console', (message) => {
      if (
        message.type() === 'error' &&
        !BROWSER_NETWORK_LOG.test(message.text()) &&
        !FACE_RUNTIME_LOG.test(message.text())
      ) {
        this.consoleErrors.push(message.text());
      }
    });
  }

  /** Opens the app signed out. */
  async launch(state: Partial<PreviewState> = {}): Promise<void> {
    await this.loadPreview(state, undefined);
  }

  /** Opens the app with a session and that person's face in front of the camera. Returns a client for the session. */
  async launchSignedIn(
    login: LoginName | Login,
    state: Partial<PreviewState> = {},
  ): Promise<ApiClient> {
    const api = await this.server.signIn(login);
    const face = resolveLogin(login).face as PreviewState['face'];
    await this.loadPreview({ face, ...state }, api.token);
    await this.page.getByRole('tab', { name: 'Home' }).waitFor();
    return api;
  }

  async setState(changes: Partial<PreviewState>): Promise<void> {
    await this.page.evaluate(
      (value) => window.crewpinPreview.setState(value),
      changes,
    );
  }

  async setDistanceFromVenue(
    distanceM: number,
    accuracyM: number,
  ): Promise<void> {
    await this.page.evaluate(
      (fix) =>
        window.crewpinPreview.setDistanceFromVenue(
          fix.distanceM,
          fix.accuracyM,
        ),
      { distanceM, accuracyM },
    );
  }

  async navigate(route: string, params?: object): Promise<void> {
    await this.page.evaluate(
      (target) => window.crewpinPreview.navigate(target.route, target.params),
      { route, params },
    );
  }

  private async loadPreview(
    state: Partial<PreviewState>,
    token: string | undefined,
  ): Promise<void> {
    await this.page.addInitScript(
      (settings) => {
        if (window !== window.top) return;
        window.crewpinApiUrl = settings.apiUrl;
        // A reload models a restart, which must not undo a sign-out or a change of state.
        if (sessionStorage.getItem('hasLaunched')) return;
        sessionStorage.setItem('hasLaunched', 'true');
        window.crewpinPreviewState = settings.state;
        if (settings.token) {
          sessionStorage.setItem(settings.tokenKey, settings.token);
        }
      },
      { apiUrl: this.server.url, state, token, tokenKey: TOKEN_STORAGE_KEY },
    );
    await this.page.goto(String(process.env.PREVIEW_URL));
  }
}
