import { readdirSync } from 'node:fs';
import { join } from 'node:path';

/** Returns the paths of the files below `directory` whose names end with `extension`. */
export function listFiles(directory: string, extension: string): string[] {
  const filePaths = readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((relativePath) => relativePath.endsWith(extension))
    .map((relativePath) => join(directory, relativePath));
  if (filePaths.length === 0) throw new Error(`directory ${directory} has no ${extension} file`);
  return filePaths;
}
