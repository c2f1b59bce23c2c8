import AsyncStorage from '@react-native-async-storage/async-storage';

import { devOptions } from '@/dev/devOptions';
import type { ScenarioName } from '@/dev/scenarios';
import type { DriveAuthorization } from '@/services/sync/drive/driveAuthorization';

/** Consent signs the browser profile in to the account that the `account` URL parameter names. */
export function createBrowserAuthorization(scenarioName: ScenarioName): DriveAuthorization {
  const accountKey = `${scenarioName}.syncAccount`;
  const requestedName = new URLSearchParams(location.search).get('account') ?? 'maker';

  return {
    getAccessToken: async (isInteractive) => {
      const { cloud } = devOptions.getState();
      if (cloud === 'signedOut') return { state: 'signedOut' };
      if (isInteractive) await AsyncStorage.setItem(accountKey, requestedName);
      const accountName = await AsyncStorage.getItem(accountKey);
      if (accountName === null) return { state: 'consentRequired' };

      // The stand-in keeps one account per token.
      const token = `${scenarioName}/${encodeURIComponent(accountName)}`;
      return {
        state: 'available',
        accessToken: cloud === 'otherAccount' ? `${token}/other` : token,
      };
    },
    clearToken: async () => undefined,
  };
}
