import type {PlatformOSType} from 'react-native';
import type Svg from 'react-native-svg';
import type {Size} from 'src/domain/court/layout';
import type {SvgRasterizer} from 'src/services/SvgRasterizer';

const RETRY_INTERVAL_MS = 1000;
const TIMEOUT_MS = 10_000;

/** iOS never calls back for a view that Fabric has yet to mount, so the request is repeated. */
function requestPng(svg: Svg, size: Size): Promise<string> {
  let retryTimer: ReturnType<typeof setInterval>;
  let timeoutTimer: ReturnType<typeof setTimeout>;
  return new Promise<string>((resolve, reject) => {
    function sendRequest(): void {
      svg.toDataURL(pngBase64 => {
        if (pngBase64) {
          resolve(pngBase64);
        } else {
          reject(new Error('toDataURL called back without PNG data'));
        }
      }, size);
    }
    timeoutTimer = setTimeout(
      () => reject(new Error(`toDataURL timed out after ${TIMEOUT_MS} ms`)),
      TIMEOUT_MS,
    );
    retryTimer = setInterval(() => {
      // An unmounted Svg would pass a null view tag, which the Android module dereferences.
      if (svg.root) {
        sendRequest();
      } else {
        reject(new Error('svg was unmounted before toDataURL called back'));
      }
    }, RETRY_INTERVAL_MS);
    sendRequest();
  }).finally(() => {
    clearInterval(retryTimer);
    clearTimeout(timeoutTimer);
  });
}

export function createSvgRasterizer(
  platform: PlatformOSType,
  pixelRatio: number,
): SvgRasterizer {
  function getLayoutSize({width, height}: Size): Size {
    return {
      width: Math.ceil(width / pixelRatio),
      height: Math.ceil(height / pixelRatio),
    };
  }
  return {
    getLayoutSize,
    // iOS takes whole points and crops the view to them. Android takes pixels and fits the viewBox to them.
    capturePng: (svg, pixelSize) =>
      requestPng(
        svg,
        platform === 'ios' ? getLayoutSize(pixelSize) : pixelSize,
      ),
  };
}
