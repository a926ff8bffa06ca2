import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useCallback, useState, type PropsWithChildren, type ReactElement } from 'react';

import { ModalBackground } from './ModalBackground';
import { RegisterOpenSheetContext } from './sheetContext';

/** Shows each `Sheet` above `children`. */
export function SheetProvider({ children }: PropsWithChildren): ReactElement {
  const [openSheetCount, setOpenSheetCount] = useState(0);

  const registerOpenSheet = useCallback(() => {
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, []);

  return (
    <RegisterOpenSheetContext value={registerOpenSheet}>
      <BottomSheetModalProvider>
        <ModalBackground isModalOpen={openSheetCount > 0}>{children}</ModalBackground>
      </BottomSheetModalProvider>
    </RegisterOpenSheetContext>
  );
}
