import type { LaunchOptions } from '@playwright/test';
import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function getChromiumLaunchOptions(extraArguments: string[] = []): LaunchOptions {
  const pathMatches = EXECUTABLE_NAMES.map(name => which.sync(name, { nothrow: true }));
  const executablePath = process.env.CHROMIUM_PATH ?? pathMatches.find(Boolean);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
  // Without a GPU, Chromium would emulate one, which is much slower than drawing on the CPU.
  return { executablePath, args: ['--disable-gpu', ...extraArguments] };
}
