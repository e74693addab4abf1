import { fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';

import { createI18n } from '../../i18n';
import { RemoteImage } from './RemoteImage';

const LABEL = 'Frame';

async function renderImage(image: ReactElement): Promise<void> {
  const i18n = await createI18n('en');
  render(image, {
    wrapper: ({ children }) => <I18nextProvider i18n={i18n}>{children}</I18nextProvider>,
  });
}

/** From the bottom layer to the top one. */
function getMountedSources(): unknown[] {
  const images = screen.queryAllByLabelText(LABEL, { includeHiddenElements: true });
  return images.map((image): unknown => image.props.source);
}

async function renderSecondFrame(): Promise<void> {
  await renderImage(<RemoteImage uri="first.jpg" label={LABEL} />);
  fireEvent(screen.getByLabelText(LABEL), 'load');
  screen.rerender(<RemoteImage uri="second.jpg" label={LABEL} />);
}

describe('RemoteImage', () => {
  it('keeps the previous image under a new one that is loading', async () => {
    await renderSecondFrame();

    expect(getMountedSources()).toEqual([{ uri: 'first.jpg' }, { uri: 'second.jpg' }]);
  });

  it('drops the previous image once the new one has loaded', async () => {
    await renderSecondFrame();

    fireEvent(screen.getByLabelText(LABEL), 'load');

    expect(getMountedSources()).toEqual([{ uri: 'second.jpg' }]);
  });

  it('shows the failure, not the previous image, when the new one fails', async () => {
    await renderSecondFrame();

    fireEvent(screen.getByLabelText(LABEL), 'error');

    expect(getMountedSources()).toEqual([]);
    expect(screen.getByLabelText('Image unavailable')).toBeOnTheScreen();
  });

  it('shows the preview while the first image loads', async () => {
    await renderImage(<RemoteImage uri="large.jpg" previewUri="small.jpg" label={LABEL} />);

    expect(getMountedSources()).toEqual([{ uri: 'small.jpg' }, { uri: 'large.jpg' }]);
  });

  it('requests a failed image again when retryKey changes', async () => {
    await renderImage(<RemoteImage uri="first.jpg" label={LABEL} retryKey={1} />);
    fireEvent(screen.getByLabelText(LABEL), 'error');

    screen.rerender(<RemoteImage uri="first.jpg" label={LABEL} retryKey={2} />);

    expect(getMountedSources()).toEqual([{ uri: 'first.jpg' }]);
  });

  it('downloads nothing without a uri', async () => {
    await renderImage(<RemoteImage uri={null} label={LABEL} />);

    expect(getMountedSources()).toEqual([]);
  });
});
