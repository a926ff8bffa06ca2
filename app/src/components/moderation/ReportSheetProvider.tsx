import { noop } from 'es-toolkit';
import { createContext, useCallback, useState, type PropsWithChildren, type ReactElement } from 'react';

import { useSession } from '../../hooks/useSession';
import { ReportSheet, type ReportableContent } from './ReportSheet';

export const OpenReportSheetContext = createContext<(content: ReportableContent) => void>(noop);

interface SheetState {
  content: ReportableContent;
  /** Changes on every opening, so each report starts with an empty form. */
  key: number;
}

/** Hosts the app's one Report sheet. */
export function ReportSheetProvider({ children }: PropsWithChildren): ReactElement {
  const [sheet, setSheet] = useState<SheetState | null>(null);
  const { userId } = useSession();
  // An unsent report must not pass to the next user who signs in.
  if (userId === null && sheet !== null) setSheet(null);

  const openReportSheet = useCallback((content: ReportableContent) => {
    setSheet((previousSheet) => ({ content, key: (previousSheet?.key ?? 0) + 1 }));
  }, []);

  return (
    <OpenReportSheetContext value={openReportSheet}>
      {children}
      {sheet && <ReportSheet key={sheet.key} content={sheet.content} />}
    </OpenReportSheetContext>
  );
}
