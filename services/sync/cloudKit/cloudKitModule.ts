export interface CloudKitError {
  /** The name of a `CKError.Code` case, `encryptedDataReset`, or `other`. */
  code: string;
  message: string;
  retryAfterSeconds?: number;
  /** The errors of a `partialFailure`, by record name. */
  partialErrors?: Partial<Record<string, CloudKitError>>;
}

export type CloudKitResult<Value> = { value: Value } | { error: CloudKitError };

/** One result for each record name of the request. */
export type BatchResult<Value> = CloudKitResult<Record<string, CloudKitResult<Value>>>;

export interface FetchedRecord {
  /** The archived system fields, which include the change tag, in base64. */
  systemFields: string;
  payload?: string;
}

export interface RecordToSave {
  recordName: string;
  recordType: 'JournalRecord' | 'PhotoAsset';
  /** Those of the version to replace. Without them, the save fails if the record exists. */
  systemFields?: string;
  payload?: string;
  fileUri?: string;
}

export interface ZoneChanges {
  modifications: Record<string, CloudKitResult<FetchedRecord>>;
  deletedRecordNames: string[];
  token: string;
  moreComing: boolean;
}

/** The functions of `modules/cloud-kit`, which act on one zone of the private database. */
export interface CloudKitModule {
  getAccountStatus: () => Promise<CloudKitResult<'available' | 'unavailable' | 'undetermined'>>;
  getAccountId: () => Promise<CloudKitResult<string>>;
  createZone: () => Promise<CloudKitResult<true>>;
  deleteZone: () => Promise<CloudKitResult<true>>;
  fetchChanges: (token: string | null, limit: number) => Promise<CloudKitResult<ZoneChanges>>;
  fetchRecords: (recordNames: string[]) => Promise<BatchResult<FetchedRecord>>;
  saveRecords: (records: RecordToSave[]) => Promise<BatchResult<true>>;
  deleteRecords: (recordNames: string[]) => Promise<BatchResult<true>>;
  /** Returns the URI of a temporary file, which the caller deletes. */
  downloadAsset: (recordName: string, extension: string) => Promise<CloudKitResult<string>>;
  addListener: (eventName: 'onAccountChange', listener: () => void) => { remove: () => void };
}
