import { runStatement } from '../support/databases';
import type { Storage } from '../support/storage';

const NAME_LENGTH = 60;

/** Each suffix is long enough to bring a one-letter name to NAME_LENGTH. */
const SUFFIXES_BY_TABLE = {
  users: 'Featherstonehaugh Wolfeschlegelstein de la Santísima Trinidad',
  events: 'and International Hospitality Industry Anniversary Celebration',
  venues: 'Metropolitan Exhibition and Convention Centre Western Pavilion',
  organizations: 'International Entertainment and Hospitality Holdings Limited',
  positions: 'for Corporate Hospitality Suites and Presidential Dining Rooms',
};

/** Appends to each name, so that a scene still finds a row or a control by the start of its name. */
export async function lengthenNames(storage: Storage): Promise<void> {
  const statements = Object.entries(SUFFIXES_BY_TABLE).map(
    ([table, suffix]) =>
      `UPDATE ${table} SET name = rpad(rtrim(left(name || ' ${suffix}', ${NAME_LENGTH})), ${NAME_LENGTH}, 's');`,
  );
  await runStatement(statements.join(' '), storage.databaseName);
}
