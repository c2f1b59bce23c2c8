import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

export function assertFileContains(filePath: string, expectedText: string): void {
  assert(
    readFileSync(filePath, 'utf8').includes(expectedText),
    `${filePath} lacks ${expectedText}`,
  );
}
