import type Svg from 'react-native-svg';
import type {Size} from 'src/domain/court/layout';

export interface SvgRasterizer {
  /** Returns the layout size, in points, at which an Svg must be mounted to be captured at `pixelSize`. */
  getLayoutSize(pixelSize: Size): Size;
  /**
   * Returns a mounted `svg` that has a viewBox as base64 PNG data. The image may exceed `pixelSize`
   * by rounding. Rejects after a timeout if the view is never drawn.
   */
  capturePng(svg: Svg, pixelSize: Size): Promise<string>;
}
