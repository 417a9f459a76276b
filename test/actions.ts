import { screen, userEvent, within } from '@testing-library/react-native';

export async function pressControl(
  role: 'button' | 'checkbox' | 'radio' | 'switch' | 'tab',
  name: string | RegExp,
): Promise<void> {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export async function pressButton(name: string | RegExp): Promise<void> {
  await pressControl('button', name);
}

/** Presses a button of the open sheet. A control behind the sheet may have the same name. */
export async function pressSheetButton(
  sheetTitle: string | RegExp,
  name: string,
): Promise<void> {
  const sheet = within(await screen.findByLabelText(sheetTitle));
  await userEvent.press(sheet.getByRole('button', { name }));
}

export async function fillField(label: string, text: string): Promise<void> {
  await userEvent.paste(await screen.findByLabelText(label), text);
}
