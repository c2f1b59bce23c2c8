const MAX_MULTIPART_BYTES = 5 * 1024 * 1024;

interface FileMetadata {
  name: string;
  mimeType: string;
  parents?: string[];
}

export interface StoredFile extends FileMetadata {
  id: string;
  sequence: number;
  content: Buffer;
}

export interface DriveAccount {
  id: string;
  /** In order of creation. */
  files: Map<string, StoredFile>;
  /** While set, listings show these files, as Drive's index does when it lags. */
  staleListing: StoredFile[] | null;
  resumableUploads: Map<string, FileMetadata>;
  isStorageFull: boolean;
}

export interface StandInRequest {
  method: string;
  url: URL;
  accessToken: string;
  contentType: string;
  body: Buffer;
}

export interface StandInResponse {
  status: number;
  headers?: Record<string, string>;
  /** Anything but a Buffer is sent as JSON. */
  body?: Buffer | object;
}

// Starts from the clock, so that a restarted stand-in reuses no id that a device remembers.
let lastSequence = Date.now() * 1000;

export function buildDriveError(status: number, reason: string): StandInResponse {
  const errors = [{ domain: 'global', reason, message: reason }];
  return { status, body: { error: { code: status, message: reason, errors } } };
}

function listFiles(
  account: DriveAccount,
  query: URLSearchParams,
  maxPageSize: number,
): StandInResponse {
  const mimeType = query.get('q')?.match(/^mimeType = '(.+)'$/)?.[1];
  if (!mimeType) return buildDriveError(400, 'invalid');
  if (query.get('spaces') !== 'appDataFolder') return buildDriveError(403, 'insufficientScopes');

  const remainingFiles = (account.staleListing ?? [...account.files.values()]).filter(
    (file) => file.mimeType === mimeType && file.sequence >= Number(query.get('pageToken')),
  );
  const pageSize = Math.min(Number(query.get('pageSize') ?? 100), maxPageSize);
  const files = remainingFiles
    .slice(0, pageSize)
    .map(({ id, name, content }) => ({ id, name, size: String(content.length) }));
  const nextPageToken = remainingFiles[pageSize]?.sequence.toString();
  return { status: 200, body: { files, nextPageToken } };
}

function createFile(
  account: DriveAccount,
  metadata: FileMetadata,
  content: Buffer,
): StandInResponse {
  if (metadata.parents?.[0] !== 'appDataFolder') return buildDriveError(403, 'insufficientScopes');
  if (account.isStorageFull) return buildDriveError(403, 'storageQuotaExceeded');
  const sequence = ++lastSequence;
  const id = `file-${sequence}`;
  account.files.set(id, { ...metadata, id, sequence, content });
  return { status: 200, body: { id, name: metadata.name, mimeType: metadata.mimeType } };
}

function receiveMultipartUpload(account: DriveAccount, request: StandInRequest): StandInResponse {
  if (request.body.length > MAX_MULTIPART_BYTES) return buildDriveError(413, 'uploadTooLarge');
  const boundary = request.contentType.match(/^multipart\/related; boundary=(.+)$/)?.[1];
  // Latin-1 maps each byte to one character, so binary content survives the split.
  const [metadata, media] = `\r\n${request.body.toString('latin1')}`
    .split(`\r\n--${boundary}`)
    .slice(1, -1)
    .map((part) => Buffer.from(part.slice(part.indexOf('\r\n\r\n') + 4), 'latin1'));
  if (!metadata || !media) return buildDriveError(400, 'badContent');
  return createFile(account, JSON.parse(metadata.toString()), media);
}

function openResumableUpload(
  account: DriveAccount,
  { url, body }: StandInRequest,
): StandInResponse {
  const sessionUrl = `${url.href}&upload_id=${++lastSequence}`;
  account.resumableUploads.set(sessionUrl, JSON.parse(body.toString()));
  return { status: 200, headers: { Location: sessionUrl } };
}

/** Implements the Drive v3 endpoints that the app calls. */
export function handleDriveRequest(
  account: DriveAccount,
  request: StandInRequest,
  maxPageSize: number,
): StandInResponse {
  const { method, url, body } = request;
  const endpoint = `${method} ${url.pathname}`;
  const uploadType = url.searchParams.get('uploadType');
  const resumableUpload = account.resumableUploads.get(url.href);
  const file = account.files.get(url.pathname.replace('/drive/v3/files/', ''));

  if (endpoint === 'GET /drive/v3/about') {
    return { status: 200, body: { user: { permissionId: account.id } } };
  }
  if (endpoint === 'GET /drive/v3/files') return listFiles(account, url.searchParams, maxPageSize);
  if (endpoint === 'POST /upload/drive/v3/files') {
    if (uploadType === 'multipart') return receiveMultipartUpload(account, request);
    if (uploadType === 'resumable') return openResumableUpload(account, request);
  }
  if (resumableUpload && method === 'PUT') return createFile(account, resumableUpload, body);
  if (file && method === 'GET' && url.searchParams.get('alt') === 'media') {
    return { status: 200, headers: { 'Content-Type': file.mimeType }, body: file.content };
  }
  if (file && method === 'GET') return { status: 200, body: { id: file.id } };
  if (file && method === 'DELETE') {
    account.files.delete(file.id);
    return { status: 204 };
  }
  return buildDriveError(404, 'notFound');
}
