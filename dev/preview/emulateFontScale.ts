/** react-native-web ignores the text size setting, so the preview applies the browser's own. */
import type {ReactNode} from 'react';
import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  type TextProps,
} from 'react-native';

const STANDARD_ROOT_FONT_SIZE = 16;

type ForwardRefComponent = {
  render: (props: TextProps, ref: unknown) => ReactNode;
};

const scaleText = (component: ForwardRefComponent, fontScale: number): void => {
  const {render} = component;
  component.render = (props, ref) => {
    const {style, allowFontScaling = true, maxFontSizeMultiplier} = props;
    const scale = allowFontScaling
      ? Math.min(fontScale, maxFontSizeMultiplier ?? fontScale)
      : 1;
    const {fontSize, lineHeight} = StyleSheet.flatten([style]);
    const scaledStyle = {
      fontSize: fontSize && fontSize * scale,
      lineHeight: lineHeight && lineHeight * scale,
    };
    return render({...props, style: [style, scaledStyle]}, ref);
  };
};

export const emulateFontScale = (): void => {
  const fontScale =
    parseFloat(getComputedStyle(document.documentElement).fontSize) /
    STANDARD_ROOT_FONT_SIZE;
  if (fontScale === 1) {
    return;
  }
  const {get: getDimensions} = Dimensions;
  Dimensions.get = name => ({...getDimensions(name), fontScale});
  for (const component of [Text, TextInput]) {
    scaleText(component as unknown as ForwardRefComponent, fontScale);
  }
};
