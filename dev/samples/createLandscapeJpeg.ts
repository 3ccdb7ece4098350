import { decodeBase64 } from './decodeBase64';
import type { LandscapePalette, Rgb } from './landscapePalettes';

export const IMAGE_WIDTH = 800;
export const IMAGE_HEIGHT = 600;

const RIDGE_COUNT = 4;
const SHORE_Y = 430;
const JPEG_QUALITY = 0.98;

interface Scene {
  context: CanvasRenderingContext2D;
  palette: LandscapePalette;
  getRandom: (min: number, max: number) => number;
}

/** The same `palette` and `seed` give the same image. */
export function createLandscapeJpeg(palette: LandscapePalette, seed: number): Uint8Array {
  const canvas = Object.assign(document.createElement('canvas'), {
    width: IMAGE_WIDTH,
    height: IMAGE_HEIGHT,
  });
  const context = canvas.getContext('2d', { alpha: false, willReadFrequently: true });
  if (!context) throw new Error('The canvas has no 2d context');
  const scene = { context, palette, getRandom: createRandomGenerator(seed) };

  drawSky(scene);
  if (palette.features.includes('stars')) drawStars(scene);
  drawSun(scene);
  if (palette.features.includes('clouds')) drawClouds(scene);
  for (let ridgeIndex = 0; ridgeIndex < RIDGE_COUNT; ridgeIndex += 1) drawRidge(scene, ridgeIndex);
  if (palette.features.includes('lake')) drawLake(scene);

  // toBlob encodes only while the page is idle, which delays startup by seconds.
  const dataUrl = canvas.toDataURL('image/jpeg', JPEG_QUALITY);
  return decodeBase64(dataUrl.slice(dataUrl.indexOf(',') + 1));
}

/** A linear congruential generator. */
function createRandomGenerator(seed: number): Scene['getRandom'] {
  let state = Math.imul(seed, 0x9e3779b1);
  return (min, max) => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return min + (state / 2 ** 32) * (max - min);
  };
}

function formatColor(color: Rgb, alpha = 1): string {
  return `rgb(${color.join(' ')} / ${alpha})`;
}

function fillCircle(context: CanvasRenderingContext2D, x: number, y: number, radius: number): void {
  context.beginPath();
  context.arc(x, y, radius, 0, 2 * Math.PI);
  context.fill();
}

function drawSky({ context, palette }: Scene): void {
  const gradient = context.createLinearGradient(0, 0, 0, 360);
  gradient.addColorStop(0, formatColor(palette.zenith));
  gradient.addColorStop(1, formatColor(palette.horizon));
  context.fillStyle = gradient;
  context.fillRect(0, 0, IMAGE_WIDTH, SHORE_Y);
}

function drawStars({ context, palette, getRandom }: Scene): void {
  for (let starIndex = 0; starIndex < 90; starIndex += 1) {
    context.fillStyle = formatColor(palette.sun, getRandom(0.3, 1));
    fillCircle(context, getRandom(0, IMAGE_WIDTH), getRandom(0, 300), getRandom(0.8, 2.4));
  }
}

function drawSun({ context, palette, getRandom }: Scene): void {
  const [x, y, radius] = [getRandom(190, 610), getRandom(90, 190), getRandom(34, 56)];
  context.fillStyle = formatColor(palette.sun, 0.13);
  for (const haloScale of [2.4, 1.6]) fillCircle(context, x, y, radius * haloScale);
  context.fillStyle = formatColor(palette.sun);
  fillCircle(context, x, y, radius);
}

function drawClouds({ context, getRandom }: Scene): void {
  context.fillStyle = 'rgb(255 255 255 / 0.6)';
  for (const minX of [0, 280, 540]) {
    const [x, y, width] = [minX + getRandom(0, 110), getRandom(60, 190), getRandom(110, 180)];
    context.beginPath();
    context.roundRect(x, y, width, 28, 14);
    context.roundRect(x + width * 0.2, y - 22, width * 0.5, 44, 22);
    context.fill();
  }
}

function drawRidge(scene: Scene, ridgeIndex: number): void {
  const { context, palette } = scene;
  const proximity = ridgeIndex / (RIDGE_COUNT - 1);
  const getRidgeY = createRidgeProfile(scene, proximity);
  context.fillStyle = `color-mix(in srgb, ${formatColor(palette.nearRidge)} ${proximity * 100}%, ${formatColor(palette.farRidge)})`;
  context.beginPath();
  context.moveTo(0, IMAGE_HEIGHT);
  for (let x = 0; x <= IMAGE_WIDTH; x += 5) context.lineTo(x, getRidgeY(x));
  context.lineTo(IMAGE_WIDTH, IMAGE_HEIGHT);
  context.fill();

  if (!palette.features.includes('pines') || proximity < 0.5) return;
  for (let pineIndex = 0; pineIndex < 9; pineIndex += 1) {
    const x = scene.getRandom(0, IMAGE_WIDTH);
    drawPine(context, x, getRidgeY(x) + 8, scene.getRandom(60, 130) * proximity ** 2);
  }
}

/** Sums three octaves of a wave that `roughness` blends from a sine into a triangle. */
function createRidgeProfile({ palette, getRandom }: Scene, proximity: number): (x: number) => number {
  const baseY = 280 + proximity * (palette.features.includes('lake') ? 130 : 240);
  const amplitude = 62 - proximity * 34;
  const baseFrequency = getRandom(0.007, 0.011) * (1 + palette.roughness * (1 - proximity));
  const octaves = [1, 2.3, 6.1].map((multiple) => ({ multiple, phase: getRandom(0, 2 * Math.PI) }));
  return (x) =>
    octaves.reduce((y, { multiple, phase }) => {
      const sine = Math.sin(x * baseFrequency * multiple + phase);
      const triangle = (Math.asin(sine) * 2) / Math.PI;
      const wave = sine + (triangle - sine) * palette.roughness;
      return y + (wave * amplitude) / multiple ** (2.2 - palette.roughness);
    }, baseY);
}

function drawPine(context: CanvasRenderingContext2D, x: number, baseY: number, height: number): void {
  context.beginPath();
  for (const tierIndex of [0, 1, 2]) {
    const tierY = baseY - tierIndex * height * 0.26;
    const halfWidth = height * (0.26 - tierIndex * 0.055);
    context.moveTo(x - halfWidth, tierY);
    context.lineTo(x, tierY - height * 0.48);
    context.lineTo(x + halfWidth, tierY);
  }
  context.fill();
}

function drawLake({ context, palette, getRandom }: Scene): void {
  const lakeHeight = IMAGE_HEIGHT - SHORE_Y;
  context.setTransform(1, 0, 0, -1, 0, IMAGE_HEIGHT);
  context.drawImage(context.canvas, 0, 0, IMAGE_WIDTH, SHORE_Y, 0, 0, IMAGE_WIDTH, lakeHeight);
  context.resetTransform();
  context.fillStyle = formatColor(palette.zenith, 0.35);
  context.fillRect(0, SHORE_Y, IMAGE_WIDTH, lakeHeight);
  context.fillStyle = formatColor(palette.sun, 0.35);
  for (let rippleIndex = 0; rippleIndex < 22; rippleIndex += 1) {
    context.fillRect(getRandom(0, IMAGE_WIDTH), getRandom(SHORE_Y, IMAGE_HEIGHT), getRandom(30, 120), 2);
  }
}
