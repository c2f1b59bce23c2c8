import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

// The parts of expo-file-system that platform/archive uses, over a temporary directory.

class FileSystemEntry {
  path: string;

  constructor(parent, ...segments: string[]) {
    const parentPath = parent.path ?? decodeURIComponent(parent.replace('file://', ''));
    this.path = join(parentPath, ...segments);
  }

  get uri() {
    return `file://${encodeURI(this.path)}`;
  }

  get exists() {
    return fs.existsSync(this.path);
  }

  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

export class Directory extends FileSystemEntry {
  create({ intermediates = false } = {}) {
    fs.mkdirSync(this.path, { recursive: intermediates });
  }

  list() {
    return fs
      .readdirSync(this.path, { withFileTypes: true })
      .map((child) =>
        child.isDirectory() ? new Directory(this, child.name) : new File(this, child.name),
      );
  }
}

export class File extends FileSystemEntry {
  get parentDirectory() {
    return new Directory({ path: dirname(this.path) });
  }

  get size() {
    return fs.statSync(this.path).size;
  }

  write(text) {
    fs.writeFileSync(this.path, text);
  }

  async text() {
    return fs.readFileSync(this.path, 'utf8');
  }

  async copy(destination) {
    fs.copyFileSync(this.path, destination.path, fs.constants.COPYFILE_EXCL);
  }

  async move(destination) {
    fs.renameSync(this.path, destination.path);
  }
}

// The space makes each URI differ from its path.
export const Paths = {
  cache: new Directory({ path: fs.mkdtempSync(join(tmpdir(), 'benchlight cache ')) }),
};
