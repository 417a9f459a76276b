import { BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import {
  createContext,
  useEffect,
  useEffectEvent,
  useRef,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import {
  BackHandler,
  Keyboard,
  Platform,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme';

import { IconButton } from '../IconButton';
import { Row, Stack } from '../Stack';
import { Text } from '../Text';
import {
  DismissingBackdrop,
  LockedBackdrop,
  SheetBackground,
  SheetContainer,
  SheetHandle,
} from './sheetParts';
import { getCoveredViewProps, useIsSheetCovered } from './SheetProvider';

const TOP_CLEARANCE = 72;
const TALL_SNAP_POINTS = ['100%'];

export const IsInSheetContext = createContext(false);

export interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  message?: string;
  children?: ReactNode;
  /** Takes the full height instead of fitting the content, for a list that the user filters. */
  isTall?: boolean;
  /** Ignores a drag and a backdrop press, to protect typed text. The Close button still works. */
  isLocked?: boolean;
  /** Replaces the Close button. */
  headerAction?: ReactNode;
}

/** A modal bottom sheet. Its content mounts on opening, in a portal outside the screen's contexts. */
export function Sheet({ isOpen, ...props }: SheetProps) {
  // BottomSheetModal animates out when it unmounts.
  return isOpen ? <PresentedSheet {...props} /> : null;
}

function PresentedSheet({
  onClose,
  title,
  message,
  children,
  isTall = false,
  isLocked = false,
  headerAction,
}: Omit<SheetProps, 'isOpen'>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isCovered = useIsSheetCovered();
  const modalRef = useRef<BottomSheetModal>(null);

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
  }, []);

  // The newest listener runs first, so a sheet that subscribed again would take Back from the one above it.
  const closeSheet = useEffectEvent(onClose);
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        closeSheet();
        return true;
      },
    );
    return () => subscription.remove();
  }, []);

  // onDismiss also follows the unmount animation, when the parent may have opened another sheet.
  const closeIfMounted = () => {
    if (modalRef.current) onClose();
  };

  return (
    <BottomSheetModal
      ref={modalRef}
      // The defaults would merge the content into one screen-reader element, announced as a slider.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={TOP_CLEARANCE}
      snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
      enableDynamicSizing={!isTall}
      enablePanDownToClose={!isLocked}
      keyboardBlurBehavior="restore"
      onDismiss={closeIfMounted}
      containerComponent={SheetContainer}
      handleComponent={SheetHandle}
      backgroundComponent={SheetBackground}
      backdropComponent={isLocked ? LockedBackdrop : DismissingBackdrop}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          {...getCoveredViewProps(isCovered)}
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[
            styles.content,
            { paddingBottom: insets.bottom + spacing.lg },
          ]}
        >
          <Stack gap="none">
            <Row style={styles.titleRow}>
              <Text role="heading" variant="section" style={styles.title}>
                {title}
              </Text>
              {headerAction ?? (
                <IconButton
                  icon="x"
                  color="secondary"
                  label={t('actions.close')}
                  onPress={onClose}
                />
              )}
            </Row>
            {message ? <Text color="secondary">{message}</Text> : null}
          </Stack>
          <IsInSheetContext value>{children}</IsInSheetContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.gutter },
  titleRow: { marginRight: -spacing.sm },
  title: { flex: 1, paddingVertical: spacing.sm },
});
