import {
  createContext,
  useCallback,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useApplication } from '@/hooks/useApplication';
import { isImportFinished } from '@/stores/importState';
import { ImportProgressSheet } from './ImportProgressSheet';

export const OpenImportSheetContext = createContext<(() => void) | undefined>(undefined);

type ImportSheetProviderProps = { children: ReactNode };

/** Opens the progress sheet whenever files are enqueued, also by another app. */
export function ImportSheetProvider({ children }: ImportSheetProviderProps): ReactElement {
  const { stores, importQueue } = useApplication();
  const [isOpen, setIsOpen] = useState(() => stores.imports.getState().items.length > 0);
  const openSheet = useCallback(() => setIsOpen(true), []);

  useEffect(
    () =>
      stores.imports.subscribe(({ items }, previous) => {
        if (items.length > previous.items.length) openSheet();
      }),
    [stores, openSheet],
  );

  function closeSheet(): void {
    setIsOpen(false);
    if (stores.imports.getState().items.every(isImportFinished)) importQueue.clearFinishedItems();
  }

  return (
    <OpenImportSheetContext value={openSheet}>
      {children}
      {isOpen && <ImportProgressSheet onClose={closeSheet} />}
    </OpenImportSheetContext>
  );
}
