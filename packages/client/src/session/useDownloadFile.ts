import type { ApiInputs, ApiOutputs } from '@bank/contract';
import { useCallback } from 'react';
import type { DownloadedFile } from '../api';
import { useClient } from './useClient';

type DownloadName = keyof ApiInputs['exports'];
type Downloads = {
  [Name in DownloadName]: { call: (input: ApiInputs['exports'][Name]) => Promise<ApiOutputs['exports'][DownloadName]> };
};

/** Downloads with the session's credentials, then opens the share sheet or saves the file. */
export function useDownloadFile() {
  const { getApi, adapters, store } = useClient();
  return useCallback(
    async <Name extends DownloadName>(name: Name, input: ApiInputs['exports'][Name]): Promise<void> => {
      const downloads: Downloads = getApi().exports;
      const { epoch } = store.getState();
      const { body } = await downloads[name].call(input);
      // A download can outlast its session, and must not open for whoever holds the device next.
      if (store.getState().epoch === epoch) await adapters.saveFile(body as DownloadedFile);
    },
    [getApi, adapters, store],
  );
}
