import { loadEnvironment } from '../../dev/server/environment';
import { startPreview } from '../support/preview';

/** Playwright calls the returned function after the last test. */
export default async function setUpScreenshots(): Promise<() => Promise<void>> {
  const preview = await startPreview(loadEnvironment());
  process.env.SCREENSHOTS_BASE_URL = preview.url;
  return preview.stop;
}
