import type { Page } from '@playwright/test';

/** Two new people and a change to a demo user, as a spreadsheet program saves them. */
export const VALID_IMPORT_LINES = [
  '\uFEFFFirst name;Last name;E-mail;Mobile;Payroll ID',
  'Zoë;Lindqvist;zoe.lindqvist@example.com;07700 900801;H-801',
  'Idris;Bangura;idris.bangura@example.com;;H-802',
  'Maya;Rossi;maya@harbour.example;;H-803',
];

export const INVALID_IMPORT_LINES = [
  ...VALID_IMPORT_LINES,
  'Petra;Horak;petra.example.com;;',
  'Yusuf;Demir;yusuf@example.com;12;',
];

export async function chooseImportFile(
  page: Page,
  lines: string[],
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Choose (a|another) file$/ }).click();
  await (
    await fileChooser
  ).setFiles({
    name: 'new-starters.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\r\n')),
  });
}
