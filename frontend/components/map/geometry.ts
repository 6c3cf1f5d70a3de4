// The gestures call these on the UI thread, hence the "worklet" marks.

const MAX_SCALE = 8;

export interface Size {
  width: number;
  height: number;
}

/** In points, from the top left corner of the frame. */
interface Point {
  x: number;
  y: number;
}

/** A place on the image, in fractions of its width and height. */
export interface Spot {
  mapX: number;
  mapY: number;
}

/** The space for the map, and the image's size when the whole of it is shown there. */
export interface Layout {
  frame: Size;
  image: Size;
}

/** How far the image is magnified, and how far its centre is from the frame's. */
export interface Zoom extends Point {
  scale: number;
}

export const WHOLE_MAP: Zoom = { scale: 1, x: 0, y: 0 };

export function layOut({ width, height }: Size, frame: Size): Layout {
  const factor = Math.min(frame.width / width, frame.height / height);
  return { frame, image: { width: width * factor, height: height * factor } };
}

function clamp(value: number, lowest: number, highest: number): number {
  'worklet';
  return Math.min(Math.max(value, lowest), highest);
}

/** Moves the image, but never an edge of it further in than the frame's. */
export function panned({ frame, image }: Layout, { scale, x, y }: Zoom, by: Point): Zoom {
  'worklet';
  const slackX = Math.max(0, (image.width * scale - frame.width) / 2);
  const slackY = Math.max(0, (image.height * scale - frame.height) / 2);
  return { scale, x: clamp(x + by.x, -slackX, slackX), y: clamp(y + by.y, -slackY, slackY) };
}

/** Magnifies by a factor, keeping what is under `focus` in place. */
export function zoomed(layout: Layout, zoom: Zoom, factor: number, focus: Point): Zoom {
  'worklet';
  const scale = clamp(zoom.scale * factor, 1, MAX_SCALE);
  const growth = scale / zoom.scale - 1;
  const x = (layout.frame.width / 2 + zoom.x - focus.x) * growth;
  const y = (layout.frame.height / 2 + zoom.y - focus.y) * growth;
  return panned(layout, { ...zoom, scale }, { x, y });
}

/** The spot under a finger, unless the finger is beside the image. */
export function spotAt({ frame, image }: Layout, zoom: Zoom, finger: Point): Spot | undefined {
  'worklet';
  const mapX = 0.5 + (finger.x - frame.width / 2 - zoom.x) / (image.width * zoom.scale);
  const mapY = 0.5 + (finger.y - frame.height / 2 - zoom.y) / (image.height * zoom.scale);
  const isOnImage = Math.min(mapX, mapY) >= 0 && Math.max(mapX, mapY) <= 1;
  return isOnImage ? { mapX, mapY } : undefined;
}
