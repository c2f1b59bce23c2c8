import initializeCanvasKit, {
  type CanvasKit,
  type ImageInfo,
  type RuntimeEffect,
} from 'canvaskit-wasm/full';
import { memoize, once } from 'es-toolkit';

import type { AnimatedThemeId } from '@/models/theme';
import { scenes } from '@/shaders/scenes';
import { createUniforms } from '@/shaders/uniforms';

// Renders scenes in Node with Skia's CPU backend, for tests, benchmarks and still images.

/** Lengths are in points. */
export interface SceneFrame {
  width: number;
  height: number;
  phase: number;
  scrollOffset?: number;
  /** Pixels per point. A value below 1 samples the same layout faster. */
  pixelRatio?: number;
  /** The part of the canvas to render. The default is the whole canvas. */
  crop?: { x: number; y: number; width: number; height: number };
  /** The default is true, as in the app. */
  isDithered?: boolean;
}

export interface Bitmap {
  width: number;
  height: number;
  /** RGBA bytes in row-major order. */
  pixels: Uint8Array;
}

const loadCanvasKit = once((): Promise<CanvasKit> => initializeCanvasKit());

const compileShader = memoize(async (source: string): Promise<RuntimeEffect> => {
  const canvasKit = await loadCanvasKit();
  let compilerOutput = '';
  const effect = canvasKit.RuntimeEffect.Make(source, (output) => {
    compilerOutput = output;
  });
  if (!effect) throw new Error(`SkSL compilation failed:\n${compilerOutput}`);
  return effect;
});

function createImageInfo(canvasKit: CanvasKit, width: number, height: number): ImageInfo {
  return {
    width,
    height,
    colorType: canvasKit.ColorType.RGBA_8888,
    alphaType: canvasKit.AlphaType.Unpremul,
    colorSpace: canvasKit.ColorSpace.SRGB,
  };
}

/** Renders SkSL that declares the scene uniforms. Rejects if `source` does not compile. */
export async function renderShader(source: string, frame: SceneFrame): Promise<Bitmap> {
  const canvasKit = await loadCanvasKit();
  const effect = await compileShader(source);
  const { scrollOffset = 0, pixelRatio = 1, isDithered = true } = frame;
  const crop = frame.crop ?? { x: 0, y: 0, width: frame.width, height: frame.height };
  const width = Math.round(crop.width * pixelRatio);
  const height = Math.round(crop.height * pixelRatio);

  const surface = canvasKit.MakeSurface(width, height);
  if (!surface) throw new Error(`Cannot create a surface of ${width} x ${height} pixels.`);
  const uniforms = createUniforms({ ...frame, scrollOffset });
  const shader = effect.makeShader(Object.values(uniforms).flat());
  const paint = new canvasKit.Paint();
  paint.setShader(shader);
  paint.setDither(isDithered);
  const canvas = surface.getCanvas();
  canvas.scale(pixelRatio, pixelRatio);
  canvas.translate(-crop.x, -crop.y);
  canvas.drawPaint(paint);
  const pixels = canvas.readPixels(0, 0, createImageInfo(canvasKit, width, height));

  paint.delete();
  shader.delete();
  surface.dispose();
  if (!pixels) throw new Error(`Cannot read a surface of ${width} x ${height} pixels.`);
  return { width, height, pixels: new Uint8Array(pixels.buffer) };
}

export function renderScene(themeId: AnimatedThemeId, frame: SceneFrame): Promise<Bitmap> {
  return renderShader(scenes[themeId].source, frame);
}

/** `quality` runs from 0 to 100. */
export async function encodeJpeg(bitmap: Bitmap, quality: number): Promise<Uint8Array> {
  const canvasKit = await loadCanvasKit();
  const { width, height, pixels } = bitmap;
  const imageInfo = createImageInfo(canvasKit, width, height);
  const image = canvasKit.MakeImage(imageInfo, pixels, pixels.length / height);
  const bytes = image?.encodeToBytes(canvasKit.ImageFormat.JPEG, quality);
  image?.delete();
  if (!bytes) throw new Error(`Cannot encode a bitmap of ${width} x ${height} pixels as JPEG.`);
  return bytes;
}
