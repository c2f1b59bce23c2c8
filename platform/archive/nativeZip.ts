import { cancel } from 'react-native-zip-archive';

/** The library takes file system paths and does not decode a URI's percent escapes. */
export function toNativePath({ uri }: { uri: string }): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

/**
 * The library's own `signal` option rejects while its thread is still writing, so a cleanup would
 * race with it. This waits until the native operation has stopped.
 */
export async function runCancellable(
  signal: AbortSignal,
  startOperation: () => Promise<unknown>,
): Promise<void> {
  if (signal.aborted) throw new Error('signal was aborted before the operation started');
  const cancelOperation = (): void => void cancel();
  signal.addEventListener('abort', cancelOperation);
  try {
    await startOperation();
  } finally {
    signal.removeEventListener('abort', cancelOperation);
  }
}
