import { execFileSync } from 'node:child_process';
import type { LaunchOptions } from '@playwright/test';

/** Uses CHROMIUM_PATH, or else the `chromium` on PATH. */
export const launchOptions: LaunchOptions = {
  executablePath:
    process.env.CHROMIUM_PATH ??
    execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim(),
  args: ['--disable-background-networking', '--disable-quic'],
};
