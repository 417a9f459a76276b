import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  useContext,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';

/** In the order of opening. */
const OpenSheetIdsContext = createContext<string[]>([]);
const SetOpenSheetIdsContext = createContext<
  Dispatch<SetStateAction<string[]>>
>(() => {});

/** Android has no `accessibilityViewIsModal`, so a view behind a sheet must hide itself from TalkBack. */
export function getCoveredViewProps(isCovered: boolean): ViewProps {
  if (Platform.OS !== 'android') return {};
  return {
    importantForAccessibility: isCovered ? 'no-hide-descendants' : 'auto',
    // Otherwise the change would unflatten the view and reparent its native children.
    collapsable: false,
  };
}

/** Registers a sheet while it is mounted. Returns true while a later sheet is open above it. */
export function useIsSheetCovered(): boolean {
  const sheetId = useId();
  const openSheetIds = useContext(OpenSheetIdsContext);
  const setOpenSheetIds = useContext(SetOpenSheetIdsContext);

  useEffect(() => {
    setOpenSheetIds((ids) => [...ids, sheetId]);
    return () => setOpenSheetIds((ids) => ids.filter((id) => id !== sheetId));
  }, [setOpenSheetIds, sheetId]);

  return openSheetIds.slice(0, -1).includes(sheetId);
}

/** Draws the open sheets above `children`. */
export function SheetProvider({ children }: { children: ReactNode }) {
  const [openSheetIds, setOpenSheetIds] = useState<string[]>([]);
  return (
    <SetOpenSheetIdsContext value={setOpenSheetIds}>
      <OpenSheetIdsContext value={openSheetIds}>
        <BottomSheetModalProvider>
          <View
            {...getCoveredViewProps(openSheetIds.length > 0)}
            style={styles.screens}
          >
            {children}
          </View>
        </BottomSheetModalProvider>
      </OpenSheetIdsContext>
    </SetOpenSheetIdsContext>
  );
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
