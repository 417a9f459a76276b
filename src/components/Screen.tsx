import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import {
  createContext,
  useContext,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, spacing } from '@/theme';

import { useRefreshControl } from './useRefreshControl';
import { useScrollToFocusedInput } from './useScrollToFocusedInput';

/** The padding that scrolling content needs at its end to clear the home indicator. */
export const ContentBottomPaddingContext = createContext<number>(spacing.xl);

interface ScreenProps {
  children: ReactNode;
  header?: ReactNode;
  /** Controls that stay under the header, such as a SegmentedControl or a SearchField. */
  toolbar?: ReactNode;
  /** Stays at the bottom, above the keyboard. It holds the primary action. */
  footer?: ReactNode;
  /** `scroll` pads and scrolls the children. `fill` leaves both to a List, a map or a camera. */
  layout?: 'scroll' | 'fill';
  /** Lets the children extend under the status bar. */
  isEdgeToEdge?: boolean;
  onRefresh?: () => unknown;
  contentStyle?: StyleProp<ViewStyle>;
}

export function Screen({
  children,
  header,
  toolbar,
  footer,
  layout = 'scroll',
  isEdgeToEdge = false,
  onRefresh,
  contentStyle,
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isInTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const refreshControl = useRefreshControl(onRefresh);
  const focusedInputProps = useScrollToFocusedInput();
  const rootRef = useRef<View>(null);
  const [windowOffset, setWindowOffset] = useState(0);

  const bottomInset = isInTabs ? 0 : insets.bottom;
  const contentBottomPadding = spacing.xl + (footer ? 0 : bottomInset);

  // KeyboardAvoidingView measures itself against its parent, so it misses a banner above the screen.
  const measureWindowOffset = () =>
    rootRef.current?.measureInWindow((_x, y) => setWindowOffset(y));

  return (
    <View ref={rootRef} onLayout={measureWindowOffset} style={styles.screen}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={windowOffset}
        style={[styles.fill, !isEdgeToEdge && { paddingTop: insets.top }]}
      >
        {header}
        {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
        {layout === 'scroll' ? (
          <ScrollView
            {...focusedInputProps}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={[
              styles.content,
              { paddingBottom: contentBottomPadding },
              contentStyle,
            ]}
          >
            {children}
          </ScrollView>
        ) : (
          <ContentBottomPaddingContext value={contentBottomPadding}>
            <View style={[styles.fill, contentStyle]}>{children}</View>
          </ContentBottomPaddingContext>
        )}
        {footer ? (
          <View
            style={[
              styles.footer,
              { paddingBottom: Math.max(bottomInset, spacing.md) },
            ]}
          >
            {footer}
          </View>
        ) : null}
      </KeyboardAvoidingView>
      {isEdgeToEdge && layout === 'scroll' && (
        <View style={[styles.statusBarScrim, { height: insets.top }]} />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  // Keeps the clock legible over content that scrolls under it.
  statusBarScrim: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    opacity: 0.85,
    backgroundColor: colors.page,
  },
  toolbar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm,
  },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.gutter,
  },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.gutter,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
}));
