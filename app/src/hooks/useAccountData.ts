import { formatExportJson, type AccountExport } from '@reefcall/core/accountData/accountExport';
import { exportAccountContract, type RemovalFormValues } from '@reefcall/core/accountData/contracts';
import { formatLogbookCsv } from '@reefcall/core/accountData/logbookCsv';
import { getCalendarDate } from '@reefcall/core/time/calendarDate';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { removeAccount } from '../api/accountData';
import { callFunction } from '../api/callFunction';
import { getPhotoUri } from '../api/photoUri';
import { useServices } from '../services/appServices';
import type { TextFile } from '../services/fileSharing/fileSharingService';
import { useFormatters } from './useFormatters';

export type ExportFormat = 'json' | 'csv';

function createExportFile(
  format: ExportFormat,
  data: AccountExport,
  timeZone: string,
  getUri: (photoPath: string) => string,
): TextFile {
  const date = getCalendarDate(data.exportedAt, timeZone);
  return format === 'json'
    ? {
        fileName: `reefcall-data-${date}.json`,
        mimeType: 'application/json',
        content: formatExportJson(data, getUri),
      }
    : {
        fileName: `reefcall-logbook-${date}.csv`,
        mimeType: 'text/csv',
        content: formatLogbookCsv(data.sightings, timeZone, getUri),
      };
}

/** Returns a mutation that fetches the user's data and opens the share sheet with it. */
export function useExportData(): UseMutationResult<void, Error, ExportFormat> {
  const { firebase, fileSharing } = useServices();
  const { deviceTimeZone } = useFormatters();
  return useMutation({
    mutationFn: async (format: ExportFormat) => {
      const data = await callFunction(firebase, exportAccountContract, {});
      await fileSharing.shareFile(
        createExportFile(format, data, deviceTimeZone, (photoPath) => getPhotoUri(firebase, photoPath)),
      );
    },
  });
}

export function useRemoveAccount(): UseMutationResult<void, Error, RemovalFormValues> {
  const { firebase } = useServices();
  return useMutation({ mutationFn: (values: RemovalFormValues) => removeAccount(firebase, values) });
}
