import { PortalProvider } from '@gorhom/portal';
import {
  createContext,
  useContext,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { layout } from '@/ui/layout';

type OverlayHost = {
  isOverlayOpen: boolean;
  closeLabel: string;
  setOverlayCount: (update: (count: number) => number) => void;
};

const OverlayHostContext = createContext<OverlayHost | null>(null);

type OverlayProviderProps = {
  /** The screen reader's name of a backdrop that closes its overlay. */
  closeLabel: string;
  /** Shown above the overlays while one is open. */
  topLayer: ReactNode;
  children: ReactNode;
};

/** Hosts sheets and dialogs, and hides `children` from screen readers while one is open. */
export function OverlayProvider({
  closeLabel,
  topLayer,
  children,
}: OverlayProviderProps): ReactElement {
  const [overlayCount, setOverlayCount] = useState(0);
  const isOverlayOpen = overlayCount > 0;
  const host = useMemo(
    () => ({ isOverlayOpen, closeLabel, setOverlayCount }),
    [isOverlayOpen, closeLabel],
  );

  return (
    <OverlayHostContext value={host}>
      <PortalProvider>
        <View style={layout.fill} collapsable={false} aria-hidden={isOverlayOpen}>
          {children}
        </View>
      </PortalProvider>
      {isOverlayOpen && topLayer}
    </OverlayHostContext>
  );
}

export function useOverlayHost(): OverlayHost {
  const host = useContext(OverlayHostContext);
  if (host === null) throw new Error('useOverlayHost requires OverlayProvider');
  return host;
}
