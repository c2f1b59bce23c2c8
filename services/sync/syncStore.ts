import type { RecordKey } from '@/models/recordVersion';
import type { WireRecord } from '@/models/wireRecord';
import type { Unsubscribe } from '@/utils/createEmitter';

export type AccountStatus =
  /** `accountId` identifies the user. It stays the same when their cloud data is erased. */
  { state: 'available'; accountId: string } | { state: 'signedOut' } | { state: 'consentRequired' };

export type SyncErrorCode =
  /** No usable account: signed out, restricted by a policy, or temporarily unavailable. */
  | 'signedOut'
  | 'consentRequired'
  /** A network failure, a timeout or a server error. */
  | 'unreachable'
  | 'rateLimited'
  | 'storageFull'
  /** The cloud rejected this request for any other reason. Other requests may succeed. */
  | 'refused';

/** The failure of a `SyncStore` call. The engine owns backoff, so a store need not retry. */
export class SyncError extends Error {
  readonly code: SyncErrorCode;
  /** How long the cloud asked the device to send no request. */
  readonly retryAfterMs: number;

  constructor(
    code: SyncErrorCode,
    message: string,
    { retryAfterMs = 0, cause }: { retryAfterMs?: number; cause?: unknown } = {},
  ) {
    super(message, { cause });
    this.name = 'SyncError';
    this.code = code;
    this.retryAfterMs = retryAfterMs;
  }
}

/** Returns whether `error` rules out every further request of the same sync. */
export function isBlockingError(error: unknown): error is SyncError {
  if (!(error instanceof SyncError)) return false;
  return error.retryAfterMs > 0 || (error.code !== 'refused' && error.code !== 'storageFull');
}

export function isStorageFullError(error: unknown): boolean {
  return error instanceof SyncError && error.code === 'storageFull';
}

export interface PullPage {
  /** Preferably oldest first. Repeated and superseded versions are allowed. */
  records: WireRecord[];
  /** Opaque. Continues after this page, also in a later launch. */
  token: string;
  hasMore: boolean;
  /**
   * True when the given token is no longer valid, or when the store was reset or any device removed
   * content or a photo file after the token was issued. The engine then discards the page and starts
   * from a null token, for which this is always false. A lossless compaction is not a removal.
   */
  isResyncRequired: boolean;
}

export const RESYNC_PAGE: PullPage = {
  records: [],
  token: '',
  hasMore: false,
  isResyncRequired: true,
};

export interface PushResult {
  /** The given token, or one that also covers the pushed records so that they are not pulled. */
  token: string;
  /** Records that the cloud refused individually. They stay queued. */
  rejectedRecords: WireRecord[];
}

/** One user's cloud storage. Only photo transfers are called concurrently. */
export interface SyncStore {
  /** Called at the start of every sync. Shows no UI. */
  getAccountStatus: () => Promise<AccountStatus>;
  /** Shows the platform's consent screen, if it has one. Resolves when the user cancels, too. */
  requestConsent: () => Promise<void>;
  subscribeToAccountChanges: (listener: () => void) => Unsubscribe;
  /** A null `token` starts from the beginning. */
  pullSinceToken: (token: string | null) => Promise<PullPage>;
  /**
   * Stores any number of records, split into as many requests as needed. It is idempotent, and
   * replaces a stored version only as `mergeWireRecords` decides. `token` is the device's latest.
   */
  pushRecords: (records: readonly WireRecord[], token: string) => Promise<PushResult>;
  /** Removes the content and photo files of `keys`, never a purged tombstone. It is idempotent. */
  deleteTombstones: (keys: readonly RecordKey[]) => Promise<void>;
  /** Removes only photo files. It is idempotent, and succeeds when the cloud is full. */
  deleteAssets: (photoIds: readonly string[]) => Promise<void>;
  /** Does nothing when the cloud already has the photo's file. */
  uploadAsset: (photoId: string, fileUri: string) => Promise<void>;
  /**
   * Passes a temporary file to `storeFile` and deletes it afterwards. Returns false when the cloud
   * has no file for `photoId`.
   */
  downloadAsset: (
    photoId: string,
    storeFile: (temporaryUri: string) => Promise<void>,
  ) => Promise<boolean>;
}
