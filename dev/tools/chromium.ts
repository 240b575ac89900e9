import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium, type Browser } from '@playwright/test';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable', 'chrome.exe'];
const USUAL_PLACES = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
  '/opt/google/chrome/chrome',
];

export function findChromium(): string {
  const folders = process.env.PATH?.split(path.delimiter) ?? [];
  const onPath = COMMANDS.flatMap((command) => folders.map((folder) => path.join(folder, command)));
  const found = process.env.CHROMIUM_PATH ?? [...onPath, ...USUAL_PLACES].find((file) => existsSync(file));
  if (!found) throw new Error('Install Chromium or Chrome, or set CHROMIUM_PATH to its executable.');
  return found;
}

/** Without a fontconfig file, the browser sees the fonts installed on this computer. */
export function launchChromium(fontconfigFile?: string): Promise<Browser> {
  return chromium.launch({
    executablePath: findChromium(),
    env: { ...process.env, ...(fontconfigFile && { FONTCONFIG_FILE: fontconfigFile }) },
  });
}
