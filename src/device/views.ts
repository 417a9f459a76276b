import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

/** The page has no bridge to the app and can navigate only to https URLs. */
export interface WebViewProps {
  url: string;
  accessibilityLabel: string;
  onLoad: () => void;
  /** Called for a network failure, an HTTP error status, and a `url` that is not https. */
  onError: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Values are wall-clock strings without a time zone: `YYYY-MM-DD` or `HH:mm`. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: string | null;
  onChange: (value: string) => void;
  accessibilityLabel: string;
  colorScheme: 'light' | 'dark';
  minimumDate?: string;
  maximumDate?: string;
  isDisabled?: boolean;
  /** The non-interactive field that displays the value. Pressing it opens the picker. */
  children: ReactNode;
}
