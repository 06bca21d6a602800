import { cents, emailAddress, line } from '@csm/contract/schemas/common';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { z } from 'zod';

import { ApiError } from '@/api/api-error';
import { renderPart } from '@/test/render';

import { DateField, Form, NumberField, SubmitButton, TextField, useForm } from '.';

const schema = z.object({
  name: line(20),
  email: emailAddress.optional(),
  priceCents: cents.min(50),
  weightKg: z.number().optional(),
  startsAt: z.string().optional(),
});

function Sample({ onSubmit }) {
  const defaultValues = {
    name: 'Standing',
    email: '',
    priceCents: 2500,
    weightKg: 70,
    startsAt: '2027-03-28T02:30:00',
  };
  const form = useForm({ schema, defaultValues, onSubmit });
  const { control } = form;
  return (
    <Form form={form}>
      <TextField control={control} name="name" label="Name" />
      <TextField control={control} name="email" kind="email" label="E-mail" />
      <NumberField control={control} name="priceCents" currency="EUR" label="Price" />
      <NumberField control={control} name="weightKg" digits={1} unit="kg" label="Weight" />
      <DateField control={control} name="startsAt" time label="Start" />
      <SubmitButton form={form} label="Save" />
    </Form>
  );
}

async function submit(typed: Record<string, string>, onSubmit = jest.fn()) {
  renderPart(<Sample onSubmit={onSubmit} />);
  for (const [label, text] of Object.entries(typed)) fireEvent.changeText(screen.getByLabelText(label), text);
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Save' })));
  return onSubmit;
}

test.each(['19,99', '19.99', ' 19,99 ', '€ 19,99', '19.99 eur'])(
  'a price typed as "%s" is 1999 cents, and a weight of 70,2 is 70.2',
  async (Price) => {
    const onSubmit = await submit({ Price, Weight: Price.includes('€') ? '70,2 KG' : '70,2' });
    expect(onSubmit).toHaveBeenCalledWith(expect.objectContaining({ priceCents: 1999, weightKg: 70.2 }));
  },
);

test.each([
  ['1.500', /can be read in two ways/],
  ['$20', /at most 2 decimals/],
  ['cheap', /at most 2 decimals/],
  ['', /Fill this in/],
  ['0,10', /lowest allowed is €0.50/],
])('a price typed as "%s" is refused with its cause, and stays as typed', async (Price, cause) => {
  const onSubmit = await submit({ Price });
  expect(screen.getByText(cause)).toBeOnTheScreen();
  expect(screen.getByLabelText('Price')).toHaveDisplayValue(Price);
  expect(onSubmit).not.toHaveBeenCalled();
});

test('optional fields that are blank are left out', async () => {
  const onSubmit = await submit({ Weight: '' });
  expect(onSubmit).toHaveBeenCalledWith({
    name: 'Standing',
    priceCents: 2500,
    startsAt: '2027-03-28T02:30:00',
  });
});

test("the server's refusal shows under its field and above the button, and the typing stays", async () => {
  const refusal = new ApiError(
    'refused',
    { code: 'x', message: 'Not saved.', fields: { name: 'Taken.' } },
    422,
  );
  await submit({ Name: 'Ringside' }, jest.fn().mockRejectedValue(refusal));
  expect(screen.getByText('Taken.')).toBeOnTheScreen();
  expect(screen.getByText('Not saved.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ringside');
});

test('Enter submits, and a second Enter does not while the first is under way', async () => {
  const onSubmit = jest.fn(() => new Promise(() => undefined));
  renderPart(<Sample onSubmit={onSubmit} />);
  await act(async () => fireEvent(screen.getByLabelText('Name'), 'submitEditing'));
  await act(async () => fireEvent(screen.getByLabelText('Name'), 'submitEditing'));
  expect(onSubmit).toHaveBeenCalledTimes(1);
});

test('offline, the button is off and says why', () => {
  renderPart(<Sample onSubmit={jest.fn()} />);
  act(() => onlineManager.setOnline(false));
  expect(screen.getByRole('button', { name: "Save: You're offline" })).toBeDisabled();
});

test("the phone's picker gives a wall clock, untouched by the phone's zone", async () => {
  const onSubmit = jest.fn();
  const picked = new Date('2027-10-31T02:30:00Z');
  jest
    .mocked(DateTimePickerAndroid.open)
    .mockImplementation(({ onValueChange }) => onValueChange({} as never, picked));
  renderPart(<Sample onSubmit={onSubmit} />);
  fireEvent.press(screen.getByRole('button', { name: 'Start' }));
  if (Platform.OS === 'ios') {
    fireEvent(screen.UNSAFE_getByType('DateTimePicker' as never), 'valueChange', {}, picked);
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  }
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Save' })));
  expect(onSubmit).toHaveBeenCalledWith(expect.objectContaining({ startsAt: '2027-10-31T02:30:00' }));
});
