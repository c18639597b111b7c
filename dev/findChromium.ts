import { existsSync } from 'node:fs';
import path from 'node:path';

import type { LaunchOptions } from '@playwright/test';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const candidatePaths = String(process.env.PATH)
    .split(path.delimiter)
    .flatMap((directory) => CHROMIUM_NAMES.map((name) => path.join(directory, name)));
  const configuredPath = process.env.CHROMIUM_PATH as string | undefined;
  const executablePath = configuredPath ?? candidatePaths.find((candidate) => existsSync(candidate));
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return executablePath;
}

export function getLaunchOptions(): LaunchOptions {
  return { executablePath: findChromium(), args: ['--disable-background-networking'] };
}
