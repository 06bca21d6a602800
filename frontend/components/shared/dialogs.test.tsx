import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal, Platform } from 'react-native';
import { z } from 'zod';

import { Button } from '@/components/common';
import { FormSheet, SelectField, TextField, useForm } from '@/components/forms';
import { toast } from '@/store/toast';
import { renderPart } from '@/test/render';

import { confirm } from '.';

const schema = z.object({ name: z.string(), corner: z.string() });
const corners = ['Red', 'Blue'].map((label) => ({ label, value: label }));

function EntrySheet({ onClose }: { onClose: () => void }) {
  const form = useForm({ schema, defaultValues: { name: '', corner: 'Red' }, onSubmit: jest.fn() });
  return (
    <FormSheet form={form} title="Entry" submit={{ label: 'Save' }} onClose={onClose}>
      <TextField control={form.control} name="name" label="Name" />
      <SelectField control={form.control} name="corner" label="Corner" options={corners} />
    </FormSheet>
  );
}

function Entries() {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button label="Enter" onPress={() => setOpen(true)} />
      {open && <EntrySheet onClose={() => setOpen(false)} />}
    </>
  );
}

const modals = () => screen.UNSAFE_queryAllByType(Modal);
const press = (name: string) => act(async () => fireEvent.press(screen.getByRole('button', { name })));
/** Android gives its back button to the topmost modal. */
const pressBack = () => act(async () => modals().at(-1)!.props.onRequestClose());
const question = () => screen.queryByText('Discard your changes?');

async function typeInSheet() {
  renderPart(<Entries />);
  await press('Enter');
  await act(async () => fireEvent.changeText(screen.getByLabelText('Name'), 'Mika'));
}

test('a question and its sheet close together, and on iOS they share one modal', async () => {
  await typeInSheet();
  await press('Close');
  expect(question()).toBeOnTheScreen();
  expect(modals()).toHaveLength(Platform.OS === 'ios' ? 1 : 2);
  await press('Discard');
  expect(modals()).toHaveLength(0);
});

test('a sheet keeps its typing under a question', async () => {
  await typeInSheet();
  await press('Close');
  await press('Keep editing');
  expect(question()).toBeNull();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mika');
});

test('a dialog turns with the phone', async () => {
  await typeInSheet();
  expect(modals()[0].props.supportedOrientations).toEqual(expect.arrayContaining(['portrait', 'landscape']));
});

test('a toast shows over a question, and stays when that closes', async () => {
  renderPart(<Entries />);
  act(() => void confirm({ title: 'Remove it?', confirmLabel: 'Remove' }));
  act(() => toast('Saved'));
  expect(within(modals()[0]).getByText('Saved')).toBeOnTheScreen();
  await press('Cancel');
  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

if (Platform.OS === 'ios') {
  test("a select's wheel shares its sheet's modal, hides the sheet from VoiceOver and follows the value", async () => {
    await typeInSheet();
    await press('Corner');
    expect(modals()).toHaveLength(1);
    expect(screen.queryByLabelText('Name')).toBeNull();
    await act(async () => fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', 'Blue', 1));
    expect(screen.UNSAFE_getByType(Picker).props.selectedValue).toBe('Blue');
    await press('Done');
    expect(screen.getByRole('button', { name: 'Corner', value: { text: 'Blue' } })).toBeOnTheScreen();
  });
} else {
  test('the back button asks before it closes a sheet with typing, and then closes only the question', async () => {
    await typeInSheet();
    await pressBack();
    expect(question()).toBeOnTheScreen();
    await pressBack();
    expect(question()).toBeNull();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mika');
  });

  test('the back button closes an untouched sheet', async () => {
    renderPart(<Entries />);
    await press('Enter');
    await pressBack();
    expect(modals()).toHaveLength(0);
  });
}
