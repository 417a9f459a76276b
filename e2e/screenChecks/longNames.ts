import { runStatement } from '../support/databases';
import type { Storage } from '../support/storage';

const NAME_LENGTH = 60;

// Each suffix is long enough to bring a one-letter name to NAME_LENGTH.
const PERSON_SUFFIX =
  'Featherstonehaugh Wolfeschlegelstein de la Santísima Trinidad';
const EVENT_SUFFIX =
  'and International Hospitality Industry Anniversary Celebration';
const VENUE_SUFFIX =
  'Metropolitan Exhibition and Convention Centre Western Pavilion';
const CLIENT_SUFFIX =
  'International Entertainment and Hospitality Holdings Limited';
const POSITION_SUFFIX =
  'for Corporate Hospitality Suites and Presidential Dining Rooms';

/** The names, and the columns that hold a copy of one. */
const NAME_COLUMNS = [
  ['users', 'name', PERSON_SUFFIX],
  ['pay_periods', 'user_name', PERSON_SUFFIX],
  ['events', 'name', EVENT_SUFFIX],
  ['pay_lines', 'event_name', EVENT_SUFFIX],
  ['venues', 'name', VENUE_SUFFIX],
  ['organizations', 'name', CLIENT_SUFFIX],
  ['pay_lines', 'client_name', CLIENT_SUFFIX],
  ['positions', 'name', POSITION_SUFFIX],
  ['shifts', 'role', POSITION_SUFFIX],
  ['timesheets', 'role', POSITION_SUFFIX],
];

/** Appends to each name, so that a scene still finds a row or a control by the start of its name. */
export async function lengthenNames(storage: Storage): Promise<void> {
  const statements = NAME_COLUMNS.map(
    ([table, column, suffix]) =>
      `UPDATE ${table} SET ${column} = rpad(rtrim(left(${column} || ' ${suffix}', ${NAME_LENGTH})), ${NAME_LENGTH}, 's');`,
  );
  await runStatement(statements.join(' '), storage.databaseName);
}
