import { v4 as generateUuid } from 'uuid';
import { z } from 'zod';

import { SyncError } from '@/services/sync/syncStore';
import type { Bytes } from '@/services/sync/transferFiles';

import type { DriveSession } from './createDriveSession';
import { assertSuccess, type DriveRequest, parseResponse } from './driveHttp';

const MAX_MULTIPART_BYTES = 5_000_000;

const fileSchema = z.object({ id: z.string(), name: z.string(), size: z.coerce.number() });
const fileListSchema = z.object({
  files: z.array(fileSchema),
  nextPageToken: z.string().optional(),
});

export type DriveFile = z.infer<typeof fileSchema>;
type MimeType = 'application/json' | 'image/jpeg';

/** The files in the app data folder. */
export interface DriveClient {
  listFiles: (mimeType: MimeType) => Promise<DriveFile[]>;
  /** Returns the id of the new file. */
  createFile: (name: string, mimeType: MimeType, bytes: Bytes) => Promise<string>;
  /** Returns null when the file does not exist. */
  downloadFile: (file: DriveFile) => Promise<Bytes | null>;
  hasFile: (fileId: string) => Promise<boolean>;
  /** Skips files that do not exist. */
  deleteFiles: (fileIds: readonly string[]) => Promise<void>;
}

function buildMultipartContent(
  metadata: string,
  mimeType: MimeType,
  media: Bytes,
): DriveRequest['content'] {
  const boundary = generateUuid();
  const prefix = new TextEncoder().encode(
    `--${boundary}\r\nContent-Type: application/json; charset=UTF-8\r\n\r\n${metadata}\r\n` +
      `--${boundary}\r\nContent-Type: ${mimeType}\r\n\r\n`,
  );
  const suffix = new TextEncoder().encode(`\r\n--${boundary}--`);
  const bytes = new Uint8Array(prefix.length + media.length + suffix.length);
  bytes.set(prefix);
  bytes.set(media, prefix.length);
  bytes.set(suffix, prefix.length + media.length);
  return { mimeType: `multipart/related; boundary=${boundary}`, bytes };
}

export function createDriveClient(
  baseUrl: string,
  sendRequest: DriveSession['sendRequest'],
): DriveClient {
  const filesUrl = `${baseUrl}/drive/v3/files`;
  const uploadUrl = `${baseUrl}/upload/drive/v3/files`;

  /** Returns the URL that accepts the file's bytes. */
  async function openResumableUpload(metadata: string): Promise<string> {
    const response = await sendRequest({
      method: 'POST',
      url: `${uploadUrl}?uploadType=resumable`,
      content: { mimeType: 'application/json', bytes: new TextEncoder().encode(metadata) },
    });
    assertSuccess(response);
    const sessionUrl = response.headers.get('Location');
    if (!sessionUrl) throw new SyncError('unreachable', 'The response has no Location header');
    return sessionUrl;
  }

  return {
    listFiles: async (mimeType) => {
      const query = new URLSearchParams({
        spaces: 'appDataFolder',
        q: `mimeType = '${mimeType}'`,
        // Files never change, and Google warns that `createdTime` times out on large collections.
        orderBy: 'modifiedTime',
        pageSize: '1000',
        fields: 'nextPageToken,files(id,name,size)',
      });
      const files: DriveFile[] = [];
      while (true) {
        const response = await sendRequest({ method: 'GET', url: `${filesUrl}?${query}` });
        const page = parseResponse(fileListSchema, response);
        files.push(...page.files);
        if (!page.nextPageToken) return files;
        query.set('pageToken', page.nextPageToken);
      }
    },
    createFile: async (name, mimeType, bytes) => {
      const metadata = JSON.stringify({ name, mimeType, parents: ['appDataFolder'] });
      const request: DriveRequest =
        bytes.length > MAX_MULTIPART_BYTES
          ? {
              method: 'PUT',
              url: await openResumableUpload(metadata),
              content: { mimeType, bytes },
            }
          : {
              method: 'POST',
              url: `${uploadUrl}?uploadType=multipart`,
              content: buildMultipartContent(metadata, mimeType, bytes),
            };
      const response = await sendRequest({ ...request, isTransfer: true });
      return parseResponse(fileSchema.pick({ id: true }), response).id;
    },
    downloadFile: async ({ id, size }) => {
      const url = `${filesUrl}/${id}?alt=media`;
      const response = await sendRequest({ method: 'GET', url, isTransfer: true });
      if (response.status === 404) return null;
      assertSuccess(response);
      // On Android, Expo's fetch resolves with the bytes received so far when a connection drops.
      const { body } = response;
      if (body.length < size) {
        throw new SyncError('unreachable', `Received ${body.length} of ${size} bytes of ${id}`);
      }
      return body;
    },
    hasFile: async (fileId) => {
      const response = await sendRequest({ method: 'GET', url: `${filesUrl}/${fileId}?fields=id` });
      if (response.status === 404) return false;
      assertSuccess(response);
      return true;
    },
    deleteFiles: async (fileIds) => {
      // One at a time, because Drive sustains only about three writes a second.
      for (const fileId of fileIds) {
        const response = await sendRequest({ method: 'DELETE', url: `${filesUrl}/${fileId}` });
        if (response.status !== 404) assertSuccess(response);
      }
    },
  };
}
