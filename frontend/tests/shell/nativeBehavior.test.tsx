import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Modal, Platform } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { TextField } from '@/components/ui/TextField';
import { showToast } from '@/components/ui/Toasts';
import { api } from '@/services/api/generated';
import { NativeDateTimePicker } from '@/services/dateTimePicker';

import { TRADE } from '../journal/fixtures';
import { createFakeApi, renderApp } from '../support/renderApp';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { dismiss: jest.fn(), open: jest.fn() },
}));

async function closeEditedNote() {
  const fakeApi = createFakeApi();
  fakeApi.setReply(api.endpoints.getTrade, { ...TRADE, note: null });
  renderApp(`/trade/${TRADE.id}`, fakeApi);
  fireEvent.press(await screen.findByText('Add note'));
  fireEvent.changeText(screen.getByLabelText('Your note'), 'Entered early');
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  await screen.findByText('Discard changes?');
}

test('a sheet asks before discarding without a second modal', async () => {
  await closeEditedNote();

  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
});

test('"Keep editing" returns to the typed text', async () => {
  await closeEditedNote();

  fireEvent.press(screen.getByRole('button', { name: 'Keep editing' }));

  expect(screen.getByDisplayValue('Entered early')).toBeOnTheScreen();
});

test('a decimal pad has a Done button', () => {
  render(<TextField inputMode="decimal" label="Price" />);

  expect(screen.getByLabelText('Price')).toHaveProp('returnKeyType', 'done');
});

test.each([
  ['Price: Enter a number.', () => render(<TextField error="Enter a number." label="Price" />)],
  ['Not saved.', () => render(<Notice message="Not saved." tone="danger" />)],
  ['Trade added', () => showToast({ title: 'Trade added' })],
])('a screen reader announces "%s"', (announcement, showMessage) => {
  showMessage();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(announcement);
});

test('the Android date dialog keeps its selection when the form renders again', () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const props = { initialValue: new Date(), mode: 'date', timezone: 'UTC', title: 'From' } as const;
  render(<NativeDateTimePicker {...props} onClose={jest.fn()} onPick={jest.fn()} />);

  screen.rerender(<NativeDateTimePicker {...props} onClose={jest.fn()} onPick={jest.fn()} />);

  platform.restore();
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});
