import sharp from 'sharp';

/** Returns a sharp pipeline of a solid color, for the caller to choose the format. */
export function createImage(width = 40, height = 20) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}
