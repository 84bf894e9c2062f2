import { render, screen } from '@testing-library/react-native';

import { ErrorBoundary } from '@/components/shell/error-boundary';

import { signIn } from '../support/session';

test('a rendering error is reported, and the user is offered a restart', () => {
  const error = new Error('Rendering failed.');
  const FailingScreen = () => {
    throw error;
  };
  const recordError = jest.fn();
  signIn(undefined, { crashReporter: { recordError } });
  jest.spyOn(console, 'error').mockImplementation(() => undefined);

  render(
    <ErrorBoundary>
      <FailingScreen />
    </ErrorBoundary>,
  );

  expect(recordError).toHaveBeenCalledWith(error);
  expect(screen.getByRole('button', { name: 'Restart' })).toBeOnTheScreen();
});
