// The library's build without data. scripts/buildTimeZones.ts writes the rules.
import moment from 'moment-timezone/moment-timezone';

import timeZones from './timeZones.json';

moment.tz.load(timeZones);

export { moment };
