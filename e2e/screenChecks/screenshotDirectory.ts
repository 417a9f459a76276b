import path from 'node:path';

import { ROOT_DIRECTORY } from '../../scripts/serverEnvironment';

export const SCREENSHOT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');
