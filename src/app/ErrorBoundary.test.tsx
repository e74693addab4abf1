import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { createI18n } from '../i18n';
import { Text } from '../shared/components/Text';
import { ErrorBoundary } from './ErrorBoundary';

it('renders the screen again when the driver retries after an error', async () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let shouldThrow = true;
  function FailingScreen() {
    if (shouldThrow) {
      throw new Error('Rendering failed');
    }
    return <Text>Recovered</Text>;
  }
  render(
    <I18nextProvider i18n={await createI18n('en')}>
      <ErrorBoundary logger={{ warn: jest.fn() }}>
        <FailingScreen />
      </ErrorBoundary>
    </I18nextProvider>,
  );
  shouldThrow = false;

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
