import {existsSync} from 'node:fs';
import path from 'node:path';

// The headless shell comes first: it starts no browser UI for each test.
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

export const findChromiumPath = (): string => {
  const directories = process.env.PATH?.split(path.delimiter) ?? [];
  const candidates = EXECUTABLE_NAMES.flatMap(name =>
    directories.map(directory => path.join(directory, name)),
  );
  const chromiumPath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!chromiumPath) {
    throw new Error(
      `None of ${EXECUTABLE_NAMES.join(', ')} is on PATH; set CHROMIUM_PATH`,
    );
  }
  return chromiumPath;
};
