import type { DriveAuthorizationModule } from '@/modules/drive-authorization/driveAuthorizationModule';
import type { DriveAuthorization } from '@/services/sync/drive/driveAuthorization';
import { SyncError } from '@/services/sync/syncStore';

export function createDriveAuthorization(
  nativeModule: DriveAuthorizationModule,
): DriveAuthorization {
  return {
    getAccessToken: async (isInteractive) => {
      const result = await nativeModule.getAccessToken(isInteractive);
      switch (result.status) {
        case 'granted':
          return { state: 'available', accessToken: result.accessToken };
        case 'consentRequired':
        case 'signedOut':
          return { state: result.status };
        default:
          throw new SyncError(result.status, `Drive authorization failed: ${result.message}`);
      }
    },
    clearToken: (accessToken) => nativeModule.clearToken(accessToken),
  };
}
