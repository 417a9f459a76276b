import type { ReactNode, Ref } from 'react';
import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  type TextProps,
} from 'react-native';

/** The shape of react-native-web's Text and TextInput, which `forwardRef` creates. */
interface TextComponent {
  render: (props: TextProps, ref: Ref<unknown>) => ReactNode;
}

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  if (props.allowFontScaling === false) return props;
  const multiplier = Math.min(
    fontScale,
    props.maxFontSizeMultiplier || Infinity,
  );
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  return {
    ...props,
    style: [
      props.style,
      fontSize !== undefined && { fontSize: fontSize * multiplier },
      lineHeight !== undefined && { lineHeight: lineHeight * multiplier },
    ],
  };
}

/**
 * Emulates the system's text size, which react-native-web fixes at 1 and has no setting for.
 * Call it before the first render. `adjustsFontSizeToFit` is not emulated.
 */
export function applyFontScale(fontScale: number): void {
  if (fontScale === 1) return;

  for (const component of [Text, TextInput] as unknown as TextComponent[]) {
    const { render } = component;
    component.render = (props, ref) =>
      render(scaleTextProps(props, fontScale), ref);
  }

  // A resize replaces the window's dimensions. This listener runs before the app's.
  const setFontScale = () => {
    Dimensions.get('window').fontScale = fontScale;
  };
  setFontScale();
  Dimensions.addEventListener('change', setFontScale);
}
