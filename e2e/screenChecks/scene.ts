import type { Page } from '@playwright/test';
import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import type { PreviewState } from '../../dev/preview/previewControls';
import type { ApiClient } from '../support/apiClient';
import type { Phone } from '../support/phone';
import type { LoginName, TestServer } from '../support/testServer';

/** States that the harness produces for any screen, by intercepting its requests or cutting the network. */
export type DataState = 'loading' | 'empty' | 'error' | 'offline';

export const DETAIL_STATES: DataState[] = ['loading', 'error', 'offline'];
export const LIST_STATES: DataState[] = [...DETAIL_STATES, 'empty'];

export interface SceneContext {
  page: Page;
  phone: Phone;
  server: TestServer;
  /** The session of the scene's login; anonymous when `login` is null. */
  api: ApiClient;
}

/** One screen in one state. Each file in e2e/screens exports `scenes`. */
export interface Scene {
  /** The first part of the file name, in kebab case. */
  screen: string;
  /** The second part of the file name. The default is `loaded`. */
  state?: string;
  /** Null: signed out. */
  login: LoginName | null;
  /** The route to open. Without one, the scene starts where the app launches. */
  route?: string;
  /** A route that `prepare` reaches by using the app. */
  reachesRoute?: string;
  getParams?: (context: SceneContext) => Promise<object>;
  deviceState?: Partial<PreviewState>;
  /** Uses the opened screen until it shows the state. It does not run for `dataStates`. */
  prepare?: (context: SceneContext) => Promise<void>;
  dataStates?: DataState[];
  /** Gives the scene its own server. Required if it writes anything that another scene would see. */
  changesData?: boolean;
  expectedConsoleError?: RegExp;
}

const SCENE_DIRECTORY = path.join(__dirname, '..', 'screens');

export function loadScenes(): Scene[] {
  const requireSceneFile = createRequire(__filename);
  return readdirSync(SCENE_DIRECTORY).flatMap(
    (fileName) => requireSceneFile(path.join(SCENE_DIRECTORY, fileName)).scenes,
  );
}

export function getSceneName(scene: Scene): string {
  return `${scene.screen}-${scene.state ?? 'loaded'}`;
}
