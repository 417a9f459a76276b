import {
  act,
  fireEvent,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';

import { renderComponent } from '@test/renderComponent';

import { DateField } from './DateTimeField';
import { MoneyField } from './MoneyField';
import { MultiSelectField, SelectField } from './SelectField';
import { StepperField } from './StepperField';
import { PasswordField, TextField } from './TextField';

const OPTIONS = [
  { value: 'bar', label: 'Bartender' },
  { value: 'host', label: 'Host' },
];

/** Renders Field as the field "value" of a form, and returns the form. */
function renderField(Field, initialValue, props) {
  const onMount = jest.fn();
  function Form() {
    const form = useForm({ defaultValues: { value: initialValue } });
    useEffect(() => {
      onMount(form);
    }, [form]);
    return (
      <Field control={form.control} name="value" label="Field" {...props} />
    );
  }
  renderComponent(<Form />);
  return onMount.mock.calls[0][0];
}

test('a text field shows its error in place of its hint', () => {
  const form = renderField(TextField, '', { hint: 'As on your passport' });

  act(() => form.setError('value', { message: 'Enter a name' }));

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a name');
  expect(screen.queryByText('As on your passport')).not.toBeOnTheScreen();
});

test('a password is hidden until the user shows it', async () => {
  renderField(PasswordField, 'secret');
  expect(screen.getByLabelText('Field')).toHaveProp('secureTextEntry', true);

  await userEvent.press(screen.getByRole('button', { name: 'Show password' }));

  expect(screen.getByLabelText('Field')).toHaveProp('secureTextEntry', false);
});

test('a money field stores cents and keeps the typed text', async () => {
  const form = renderField(MoneyField, null, { currency: 'GBP' });

  await userEvent.type(screen.getByLabelText('Field'), '15,5');

  expect(form.getValues('value')).toBe(1550);
  expect(screen.getByLabelText('Field')).toHaveDisplayValue('15,5');
});

test('a money field shows a value that the form sets after typing', async () => {
  const form = renderField(MoneyField, null, { currency: 'GBP' });
  await userEvent.type(screen.getByLabelText('Field'), '9');

  act(() => form.setValue('value', 1225));

  expect(screen.getByLabelText('Field')).toHaveDisplayValue('12.25');
});

test('a money field explains text that is not an amount', async () => {
  renderField(MoneyField, null, { currency: 'GBP' });

  await userEvent.type(screen.getByLabelText('Field'), '1.234');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Enter an amount, such as 15.50',
  );
});

test('a stepper stops at its maximum', async () => {
  const form = renderField(StepperField, 50, { step: 15, max: 60 });

  await userEvent.press(screen.getByRole('button', { name: 'Increase Field' }));

  expect(form.getValues('value')).toBe(60);
  expect(screen.getByRole('button', { name: 'Increase Field' })).toBeDisabled();
});

test('a select closes on a choice and shows it', async () => {
  renderField(SelectField, null, { options: OPTIONS });

  await userEvent.press(screen.getByRole('button', { name: 'Field' }));
  await userEvent.press(screen.getByRole('radio', { name: 'Host' }));

  expect(screen.getByRole('button', { name: 'Field, Host' })).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).not.toBeOnTheScreen();
});

test('search finds an option beyond those that a long select lists', async () => {
  const options = Array.from({ length: 60 }, (_, index) => ({
    value: index,
    label: `Gate ${index}`,
  }));
  renderField(SelectField, null, { options });
  await userEvent.press(screen.getByRole('button', { name: 'Field' }));

  fireEvent.changeText(screen.getByLabelText('Search'), 'gate 59');

  expect(screen.getByRole('radio')).toHaveAccessibleName('Gate 59');
});

test('a multi-select toggles each option', async () => {
  const form = renderField(MultiSelectField, ['bar'], { options: OPTIONS });
  await userEvent.press(
    screen.getByRole('button', { name: 'Field, Bartender' }),
  );

  await userEvent.press(screen.getByRole('checkbox', { name: 'Host' }));
  await userEvent.press(screen.getByRole('checkbox', { name: 'Bartender' }));

  expect(form.getValues('value')).toEqual(['host']);
});

test('a date field shows the picked date in words', () => {
  renderField(DateField, '');

  fireEvent.changeText(screen.getByLabelText('Field'), '2027-01-14');

  expect(screen.getByText('14 Jan 2027')).toBeOnTheScreen();
});
