// The widgets' icons as drawings, for Android and the preview. iOS has its own symbols.
import { ICON_COLORS } from "../faces/colors";
import type { FaceIcon } from "../faces/face";

const { sun: SUN, water: WATER } = ICON_COLORS;

const filled = (path: string, color: string): string => `<path d="${path}" fill="${color}"/>`;

const stroked = (path: string, color: string, width = 1.7): string =>
  `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;

const placed = (x: number, y: number, scale: number, drawing: string): string =>
  `<g transform="translate(${x} ${y}) scale(${scale})">${drawing}</g>`;

const CLOUD = "M6.2 19.5a4.7 4.7 0 0 1-.7-9.35A6.4 6.4 0 0 1 17.7 9.1a5.2 5.2 0 0 1-.2 10.4z";
const MOON = "M10.4 2.8A9.4 9.4 0 1 0 21.2 14.6 8.6 8.6 0 0 1 10.4 2.8z";
const RAYS =
  "M12 1.5v2.3M12 20.2v2.3M1.5 12h2.3M20.2 12h2.3M4.6 4.6l1.6 1.6M17.8 17.8l1.6 1.6M4.6 19.4l1.6-1.6M17.8 6.2l1.6-1.6";

const sun = `<circle cx="12" cy="12" r="5.4" fill="${SUN}"/>${stroked(RAYS, SUN, 1.9)}`;
const behindCloud = (drawing: string, ink: string): string =>
  drawing + placed(-0.5, 5.2, 0.84, filled(CLOUD, ink));
const underCloud = (drawing: string, ink: string): string =>
  placed(1, -2.6, 0.92, filled(CLOUD, ink)) + drawing;
const horizon = (arrow: string, ink: string): string =>
  filled("M6.5 18a5.5 5.5 0 0 1 11 0z", SUN) +
  stroked("M1.8 17.2h1.8M20.4 17.2h1.8M4.4 10.8l1.3 1.3M19.6 10.8l-1.3 1.3", SUN) +
  stroked(`M2 21.2h20${arrow}`, ink);

/** Each is drawn on a 24 by 24 grid, in `ink` and the colours of sun and water. */
const DRAWINGS: Record<FaceIcon, (ink: string) => string> = {
  clear: () => sun,
  clearNight: (ink) => filled(MOON, ink),
  partlyCloudy: (ink) => behindCloud(placed(8, 0.6, 0.67, sun), ink),
  partlyCloudyNight: (ink) => behindCloud(placed(12.4, 0.4, 0.5, filled(MOON, ink)), ink),
  overcast: (ink) => filled(CLOUD, ink),
  fog: (ink) => underCloud(stroked("M5 18.6h14M7.5 22h9", ink), ink),
  drizzle: (ink) =>
    underCloud(stroked("M8 18.4l-.4 1M12.4 20.8l-.4 1M16.8 18.4l-.4 1", WATER), ink),
  showers: (ink) => underCloud(stroked("M10 18l-1.4 4M15 18l-1.4 4", WATER), ink),
  rain: (ink) =>
    underCloud(stroked("M8 18l-1.5 4.4M12.6 18l-1.5 4.4M17.2 18l-1.5 4.4", WATER), ink),
  freezing: (ink) =>
    underCloud(
      stroked("M8 18l-1.4 4M17.2 18l-1.4 4", WATER) + stroked("M12 20.2h.01", ink, 2.6),
      ink,
    ),
  snow: (ink) =>
    underCloud(
      stroked("M7 18.4h.01M12 18.4h.01M17 18.4h.01M9.5 22h.01M14.5 22h.01", ink, 2.4),
      ink,
    ),
  thunder: (ink) => underCloud(filled("M13.6 11.5l-5 7h3.2l-1.4 5.3 5.4-7.3h-3.3z", SUN), ink),
  unknown: (ink) =>
    stroked("M9.8 14.2V4.6a2.2 2.2 0 0 1 4.4 0v9.6a4.2 4.2 0 1 1-4.4 0zM12 9v8.6", ink),
  sunrise: (ink) => horizon("M12 9V3M9.5 5.3l2.5-2.5 2.5 2.5", ink),
  sunset: (ink) => horizon("M12 2.8v6M9.5 6.5l2.5 2.5 2.5-2.5", ink),
  play: (ink) =>
    filled(
      "M3 3.2v17.6a1.6 1.6 0 0 0 2.4 1.4l15.4-8.8a1.6 1.6 0 0 0 0-2.8L5.4 1.8A1.6 1.6 0 0 0 3 3.2z",
      ink,
    ),
  news: (ink) =>
    stroked(
      "M5 4h14a2.5 2.5 0 0 1 2.5 2.5v11A2.5 2.5 0 0 1 19 20H5a2.5 2.5 0 0 1-2.5-2.5v-11A2.5 2.5 0 0 1 5 4zM14 8.5h4M14 12h4M6.3 16H18",
      ink,
    ) + filled("M5.5 7.6h5.7v5.3H5.5z", ink),
  trending: (ink) => stroked("M2.5 17.5l6.5-6.5 4 4 8.5-8.5M15.5 6.5h6v6", ink, 2),
  events: (ink) =>
    stroked(
      "M5.5 4.5h13A2.5 2.5 0 0 1 21 7v11.5a2.5 2.5 0 0 1-2.5 2.5h-13A2.5 2.5 0 0 1 3 18.5V7a2.5 2.5 0 0 1 2.5-2.5zM3 9.5h18M8 2.5v3M16 2.5v3",
      ink,
    ) + stroked("M8 13.5h.01M12 13.5h.01M16 13.5h.01M8 17h.01M12 17h.01", ink, 2),
  meetings: (ink) =>
    stroked("M3 8.5L12 3l9 5.5zM5.5 12v5.5M9.8 12v5.5M14.2 12v5.5M18.5 12v5.5M3 21h18", ink),
};

/** With a size of its own, which Android needs to scale it. */
export const iconSvg = (name: FaceIcon, ink: string): string =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="96" height="96" viewBox="0 0 24 24">${DRAWINGS[name](ink)}</svg>`;

export const svgUri = (svg: string): string => `data:image/svg+xml;base64,${btoa(svg)}`;
