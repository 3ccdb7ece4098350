export type Rgb = readonly [red: number, green: number, blue: number];

export interface LandscapePalette {
  zenith: Rgb;
  horizon: Rgb;
  sun: Rgb;
  farRidge: Rgb;
  nearRidge: Rgb;
  /** From 0 for smooth dunes to 1 for jagged peaks. */
  roughness: number;
  features: ('stars' | 'clouds' | 'lake' | 'pines')[];
}

export const LANDSCAPE_PALETTES = {
  alpine: {
    zenith: [58, 134, 214],
    horizon: [205, 233, 248],
    sun: [255, 250, 225],
    farRidge: [146, 178, 214],
    nearRidge: [24, 84, 66],
    roughness: 1,
    features: ['clouds', 'pines'],
  },
  sunset: {
    zenith: [108, 66, 150],
    horizon: [255, 176, 106],
    sun: [255, 241, 196],
    farRidge: [214, 112, 124],
    nearRidge: [50, 26, 74],
    roughness: 0.9,
    features: ['lake'],
  },
  fjord: {
    zenith: [64, 170, 186],
    horizon: [226, 246, 234],
    sun: [255, 252, 230],
    farRidge: [132, 196, 198],
    nearRidge: [14, 74, 100],
    roughness: 0.8,
    features: ['clouds', 'lake'],
  },
  desert: {
    zenith: [240, 140, 84],
    horizon: [255, 228, 172],
    sun: [255, 251, 232],
    farRidge: [240, 172, 108],
    nearRidge: [142, 56, 34],
    roughness: 0,
    features: [],
  },
  night: {
    zenith: [10, 16, 52],
    horizon: [76, 96, 168],
    sun: [238, 242, 255],
    farRidge: [56, 70, 134],
    nearRidge: [8, 12, 34],
    roughness: 1,
    features: ['stars', 'pines'],
  },
  meadow: {
    zenith: [96, 176, 236],
    horizon: [240, 248, 222],
    sun: [255, 244, 176],
    farRidge: [178, 214, 150],
    nearRidge: [50, 122, 56],
    roughness: 0.1,
    features: ['clouds', 'pines'],
  },
  dawn: {
    zenith: [150, 160, 224],
    horizon: [255, 214, 208],
    sun: [255, 248, 236],
    farRidge: [214, 172, 204],
    nearRidge: [70, 66, 128],
    roughness: 0.7,
    features: ['clouds', 'lake'],
  },
  autumn: {
    zenith: [244, 186, 96],
    horizon: [255, 238, 200],
    sun: [255, 255, 244],
    farRidge: [236, 164, 96],
    nearRidge: [92, 28, 36],
    roughness: 0.6,
    features: ['pines'],
  },
} satisfies Record<string, LandscapePalette>;
