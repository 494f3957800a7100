import type {Size} from 'src/domain/court/layout';

/** The largest texture that older phones can draw. */
const MAX_IMAGE_SIDE_PX = 4096;
/** 32 MB as a bitmap. A capture holds two: the mounted view's and its copy. */
export const MAX_IMAGE_PIXEL_COUNT = 8_000_000;

/** Scales `size` by `preferredScale`, or by less where the bitmap would exceed the limits. */
export function computePixelSize(
  {width, height}: Size,
  preferredScale: number,
): Size {
  const scale = Math.min(
    preferredScale,
    MAX_IMAGE_SIDE_PX / Math.max(width, height),
    Math.sqrt(MAX_IMAGE_PIXEL_COUNT / (width * height)),
  );
  return {width: Math.floor(width * scale), height: Math.floor(height * scale)};
}
