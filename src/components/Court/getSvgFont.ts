import {Platform} from 'react-native';
import type {FontProps} from 'react-native-svg';
import {fonts} from 'src/theme';

type FontName = keyof typeof fonts;

/** On iOS, react-native-svg picks the family's face by weight and style, whatever the PostScript name. */
const IOS_FACES: Record<FontName, FontProps> = {
  regular: {fontWeight: '400'},
  bold: {fontWeight: '700'},
  extraBold: {fontWeight: '800'},
  black: {fontWeight: '900'},
  wordmark: {fontWeight: '900', fontStyle: 'italic'},
};

export function getSvgFont(name: FontName): FontProps {
  return {fontFamily: fonts[name], ...Platform.select({ios: IOS_FACES[name]})};
}
