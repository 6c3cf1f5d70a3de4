import { layOut, panned, spotAt, WHOLE_MAP, zoomed } from './geometry';

const FRAME = { width: 400, height: 400 };
const wide = layOut({ width: 2000, height: 1000 }, FRAME);
const tall = layOut({ width: 1000, height: 2000 }, FRAME);

test.each([
  ['wide', wide, { x: 100, y: 250 }],
  ['tall', tall, { x: 150, y: 300 }],
])('a tap on a %s image is measured against the image, not its frame', (_shape, layout, finger) => {
  expect(spotAt(layout, WHOLE_MAP, finger)).toEqual({ mapX: 0.25, mapY: 0.75 });
});

test('a tap beside the image is no spot', () => {
  expect(spotAt(wide, WHOLE_MAP, { x: 200, y: 50 })).toBeUndefined();
});

test('zooming keeps the same spot under the fingers', () => {
  const fingers = { x: 100, y: 250 };

  const zoom = zoomed(wide, WHOLE_MAP, 4, fingers);

  expect(spotAt(wide, zoom, fingers)).toEqual({ mapX: 0.25, mapY: 0.75 });
});

test('zooming out stops at the whole map, centred', () => {
  const zoom = zoomed(wide, { scale: 4, x: 300, y: 100 }, 0.01, { x: 400, y: 400 });

  expect(zoom).toEqual(WHOLE_MAP);
});

test('the map cannot be dragged past its edge', () => {
  const zoom = panned(wide, { scale: 4, x: 0, y: 0 }, { x: 9000, y: 9000 });

  expect(spotAt(wide, zoom, { x: 0, y: 0 })).toEqual({ mapX: 0, mapY: 0 });
});
