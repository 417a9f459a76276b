// Writes the time zone rules that the app ships. Run it after upgrading moment-timezone.
// The library's full data starts in the 1800s and would add 0.7 MB to each bundle.
import moment from 'moment-timezone';
import 'moment-timezone/moment-timezone-utils';
import { writeFileSync } from 'node:fs';

const OUTPUT_FILE = 'src/formatting/timeZones.json';
const FIRST_YEAR = 2020;
const LAST_YEAR = 2075;

const { version, zones, links } = moment.tz.filterLinkPack(
  {
    version: moment.tz.dataVersion,
    zones: moment.tz.names().flatMap((name) => moment.tz.zone(name) ?? []),
    links: [],
  },
  FIRST_YEAR,
  LAST_YEAR,
);
writeFileSync(
  OUTPUT_FILE,
  `${JSON.stringify({ version, zones, links }, null, 2)}\n`,
);
