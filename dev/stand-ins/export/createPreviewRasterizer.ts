import type {RefObject} from 'react';
import type Svg from 'react-native-svg';
import type {SvgRasterizer} from 'src/services/SvgRasterizer';
import {fonts} from 'src/theme';

/** Loads each font as a data URL, by path. */
const FONT_LOADERS = import.meta.glob<string>(
  '../../../src/assets/fonts/*.ttf',
  {query: '?inline', import: 'default'},
);
/** The DOM accepts these in text, but an XML document does not. */
const NON_XML_CHARACTERS = /[\p{Cc}\p{Cs}\uFFFE\uFFFF]/gu;

/** On the web, react-native-svg's Svg holds its DOM element in `elementRef`. */
type WebSvg = Svg & {readonly elementRef: RefObject<SVGSVGElement>};

/** An SVG image cannot use the page's fonts, so it must contain those that it draws with. */
async function formatFontStyle(element: Element): Promise<string> {
  const rules = await Promise.all(
    Object.values(fonts)
      .filter(family => element.querySelector(`[style*="${family};"]`))
      .map(async family => {
        const dataUrl =
          await FONT_LOADERS[`../../../src/assets/fonts/${family}.ttf`]();
        return `@font-face {font-family: ${family}; src: url(${dataUrl});}`;
      }),
  );
  return `<style>${rules.join('')}</style>`;
}

async function serializeSvg(element: Element): Promise<Blob> {
  const markup = new XMLSerializer()
    .serializeToString(element)
    .replace(NON_XML_CHARACTERS, ' ');
  const fontStyle = await formatFontStyle(element);
  return new Blob([markup.replace(/<\/svg>$/, ''), fontStyle, '</svg>'], {
    type: 'image/svg+xml',
  });
}

/** Replaces the library's web toDataURL, which loses the fonts and has no way to report a failure. */
export function createPreviewRasterizer(): SvgRasterizer {
  return {
    getLayoutSize: pixelSize => pixelSize,
    async capturePng(svg, {width, height}) {
      const image = new Image();
      image.src = URL.createObjectURL(
        await serializeSvg((svg as WebSvg).elementRef.current),
      );
      try {
        await image.decode();
        const canvas = Object.assign(document.createElement('canvas'), {
          width,
          height,
        });
        canvas
          .getContext('2d', {willReadFrequently: true})
          ?.drawImage(image, 0, 0, width, height);
        return canvas.toDataURL().replace('data:image/png;base64,', '');
      } finally {
        URL.revokeObjectURL(image.src);
      }
    },
  };
}
