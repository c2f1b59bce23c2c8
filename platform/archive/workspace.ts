import { Directory, Paths } from 'expo-file-system';

const WORKSPACE_NAMES = ['archive-export', 'archive-restore'] as const;

type WorkspaceName = (typeof WORKSPACE_NAMES)[number];

const usedWorkspaceNames = new Set<WorkspaceName>();

export function deleteDirectory(directory: Directory): void {
  if (directory.exists) directory.delete();
}

/** Returns an empty temporary directory. */
export function createWorkspace(name: WorkspaceName): Directory {
  usedWorkspaceNames.add(name);
  const directory = new Directory(Paths.cache, name);
  deleteDirectory(directory);
  directory.create();
  return directory;
}

export async function deleteStaleWorkspaces(): Promise<void> {
  for (const name of WORKSPACE_NAMES) {
    if (!usedWorkspaceNames.has(name)) deleteDirectory(new Directory(Paths.cache, name));
  }
}
