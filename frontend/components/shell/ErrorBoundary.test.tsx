import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';

import { crashReports } from '@/platform/crash-reports';

import { ErrorBoundary } from './ErrorBoundary';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));

test('a crash is reported, and its screen offers to try again', async () => {
  const record = jest.spyOn(crashReports, 'record');
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const fault = new Error('cannot be drawn');
  const Broken = () => {
    throw fault;
  };
  render(
    <ErrorBoundary>
      <Broken />
    </ErrorBoundary>,
  );
  expect(record).toHaveBeenCalledWith(fault);
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  await waitFor(() => expect(reloadAppAsync).toHaveBeenCalled());
});
