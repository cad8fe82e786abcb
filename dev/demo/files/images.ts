import { encodePng, type Rgb } from './png';

const WIDTH = 720;
const HEIGHT = 360;

interface Palette {
  top: Rgb;
  bottom: Rgb;
  foreground: Rgb;
}

/** `ratio` is clamped to 0..1, so a signed distance in pixels gives an antialiased edge. */
function blendColours(from: Rgb, to: Rgb, ratio: number): Rgb {
  const weight = Math.min(1, Math.max(0, ratio));
  return [
    from[0] + (to[0] - from[0]) * weight,
    from[1] + (to[1] - from[1]) * weight,
    from[2] + (to[2] - from[2]) * weight,
  ];
}

function drawLandscape({ top, bottom, foreground }: Palette): Buffer {
  const sun = { x: 520, y: 120, radius: 46, colour: [255, 247, 222] as const };
  const ridges = [
    { baseline: 190, amplitude: 30, period: 95, opacity: 0.3 },
    { baseline: 245, amplitude: -26, period: 130, opacity: 0.6 },
    { baseline: 305, amplitude: 20, period: 170, opacity: 1 },
  ];
  return encodePng(WIDTH, HEIGHT, (x, y) => {
    let colour = blendColours(top, bottom, y / 220);
    colour = blendColours(colour, sun.colour, sun.radius - Math.hypot(x - sun.x, y - sun.y));
    for (const { baseline, amplitude, period, opacity } of ridges) {
      const ridgeY = baseline + amplitude * Math.sin(x / period);
      colour = blendColours(colour, blendColours(bottom, foreground, opacity), y - ridgeY);
    }
    return colour;
  });
}

function drawVases({ top, bottom, foreground }: Palette): Buffer {
  const shelfY = 305;
  const vases = [
    { centreX: 190, height: 160, radius: 66, opacity: 0.55 },
    { centreX: 360, height: 245, radius: 74, opacity: 1 },
    { centreX: 530, height: 115, radius: 68, opacity: 0.78 },
  ];
  return encodePng(WIDTH, HEIGHT, (x, y) => {
    if (y > shelfY) return bottom;
    let colour = top;
    for (const { centreX, height, radius, opacity } of vases) {
      const heightRatio = (shelfY - y) / height;
      if (heightRatio > 1) continue;
      const halfWidth = radius * (0.7 + 0.3 * Math.sin(heightRatio * 5.6 - 0.3));
      const shading = (x - centreX) / radius / 7;
      const glaze = blendColours(top, foreground, opacity + shading);
      colour = blendColours(colour, glaze, halfWidth - Math.abs(x - centreX));
    }
    return colour;
  });
}

/** PNG files by name. Mail embeds or attaches some, and loads others from the control server. */
export const images = {
  'valley.png': drawLandscape({
    top: [186, 218, 226],
    bottom: [246, 236, 208],
    foreground: [47, 92, 72],
  }),
  'dusk.png': drawLandscape({
    top: [92, 84, 156],
    bottom: [250, 178, 132],
    foreground: [48, 36, 78],
  }),
  'coast.png': drawLandscape({
    top: [132, 194, 236],
    bottom: [226, 242, 248],
    foreground: [18, 88, 140],
  }),
  'celadon.png': drawVases({
    top: [243, 238, 229],
    bottom: [196, 168, 134],
    foreground: [78, 132, 118],
  }),
  'terracotta.png': drawVases({
    top: [250, 240, 228],
    bottom: [92, 74, 64],
    foreground: [184, 88, 52],
  }),
};

export type ImageName = keyof typeof images;
