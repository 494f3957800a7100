import {execFileSync} from 'node:child_process';
import type {Size} from 'src/domain/court/layout';
import type {Bounds} from 'src/domain/geometry/bounds';
import type {Point} from 'src/domain/geometry/point';

const CHANNEL_COUNT = 3;
const MIN_WHITE_LEVEL = 200;

/** Some of the fields that ffprobe reports. */
interface MediaStream extends Size {
  readonly codec_name: string;
  readonly avg_frame_rate: string;
  readonly duration: string;
}

export interface DecodedFrame extends Size {
  readonly rgb: Buffer;
}

export function probeMedia(path: string): MediaStream {
  const json = execFileSync('ffprobe', [
    '-v',
    'error',
    '-show_streams',
    '-of',
    'json',
    path,
  ]);
  return JSON.parse(json.toString()).streams[0];
}

/** Decodes a PNG, or one frame of a video. */
export function decodeFrame(
  path: string,
  frameIndex: number = 0,
): DecodedFrame {
  const {width, height} = probeMedia(path);
  const outputOptions = `-vf trim=start_frame=${frameIndex} -frames:v 1 -f rawvideo -pix_fmt rgb24 -`;
  const rgb = execFileSync(
    'ffmpeg',
    ['-v', 'error', '-i', path, ...outputOptions.split(' ')],
    {maxBuffer: Infinity},
  );
  return {width, height, rgb};
}

export function listWhitePixels(
  {width, rgb}: DecodedFrame,
  {left, top, right, bottom}: Bounds,
): Point[] {
  const pixels: Point[] = [];
  for (let y = Math.round(top); y < bottom; y++) {
    for (let x = Math.round(left); x < right; x++) {
      const byteIndex = (y * width + x) * CHANNEL_COUNT;
      if (
        Math.min(...rgb.subarray(byteIndex, byteIndex + CHANNEL_COUNT)) >=
        MIN_WHITE_LEVEL
      ) {
        pixels.push({x, y});
      }
    }
  }
  return pixels;
}
