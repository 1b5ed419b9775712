import { execFileSync } from 'node:child_process';

/** Uses the installed Chromium, at phone size. */
export const browserOptions = {
  viewport: { width: 390, height: 844 },
  contextOptions: { reducedMotion: 'reduce' as const },
  launchOptions: {
    executablePath:
      process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim(),
    args: ['--disable-gpu', '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1'],
  },
};
