import { render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { Sheet } from './Sheet';
import { SheetHost } from './SheetHost';

jest.mock('react-i18next', () => ({ useTranslation: () => ({ t: (key: string) => key }) }));

jest.useFakeTimers();

function Page({ isSheetOpen }: { isSheetOpen: boolean }): ReactElement {
  return (
    <GestureHandlerRootView>
      <SheetHost>
        <Text>Screen content</Text>
        {isSheetOpen && (
          <Sheet onClose={jest.fn()}>
            <Text>Sheet content</Text>
          </Sheet>
        )}
      </SheetHost>
    </GestureHandlerRootView>
  );
}

it('leaves a screen reader only the content of an open sheet', () => {
  render(<Page isSheetOpen />);

  expect(screen.getByText('Sheet content')).toBeOnTheScreen();
  expect(screen.queryByText('Screen content')).toBeNull();
});

it('returns the screen to a screen reader once closed', () => {
  render(<Page isSheetOpen />);

  screen.rerender(<Page isSheetOpen={false} />);

  expect(screen.getByText('Screen content')).toBeOnTheScreen();
});
