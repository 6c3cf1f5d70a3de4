import { screen, waitFor } from '@testing-library/react-native';
import { expectText, tap } from '@wellmet/test/app/actions';
import { moveAppTo } from '@wellmet/test/app/hardware';
import { aPhoneOf, aPhoneOnFakeApi } from '@wellmet/test/app/phone';
import { aDoor, aScan, at, sendScans } from '@wellmet/test/builders/door';
import jsQR from 'jsqr';
import Svg, { Path, Rect } from 'react-native-svg';
import sharp from 'sharp';

/** Paints the shapes on the screen into pixels on a black page, and reads them as a scanner would. */
async function scanTheScreen() {
  const drawing = await screen.findByRole('img', { name: 'Your badge’s QR code' });
  const { viewBox } = drawing.findByType(Svg).props;
  const { x, y, width, height, fill } = drawing.findByType(Rect).props;
  const { d, stroke, strokeWidth } = drawing.findByType(Path).props;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}" width="300" height="300">
    <rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${fill}"/>
    <path d="${d}" stroke="${stroke}" stroke-width="${strokeWidth}"/>
  </svg>`;
  const { data, info } = await sharp(Buffer.from(svg))
    .extend(20)
    .raw()
    .toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height, {
    inversionAttempts: 'dontInvert',
  })?.data;
}

test('the drawn QR code reads as the badge token', async () => {
  const { rita } = await aDoor();
  await aPhoneOf(rita).open();

  await tap('Badge');

  expect(await scanTheScreen()).toBe(rita.badgeToken);
});

test('a badge that was never opened shows offline after a restart', async () => {
  const { rita } = await aDoor();
  const phone = aPhoneOf(rita);
  await phone.open();
  await waitFor(() => expect(phone.savedText()).toContain(rita.badgeToken));

  await phone.goOffline();
  await phone.restart();
  await tap('Badge');

  expect(await scanTheScreen()).toBe(rita.badgeToken);
});

test("a scan appears on the open badge, in the edition's time", async () => {
  const { edition, rita } = await aDoor();
  await aPhoneOf(rita).open();
  await tap('Badge');
  await expectText('Not checked in yet');

  await sendScans(edition, aScan(rita, { at: at('09:12') }));

  await expectText('Checked in at Tue 9 Jan 09:12');
});

describe('full brightness', () => {
  async function anOpenBadge() {
    const phone = aPhoneOnFakeApi();
    await phone.open();
    await tap('Badge');
    await waitFor(() => expect(phone.brightness.isFull).toBe(true));
    return phone;
  }

  test.each([
    ['leaving the badge', () => tap('Back')],
    ['leaving the app', () => moveAppTo('background')],
  ])('ends on %s', async (_when, leave) => {
    const { brightness } = await anOpenBadge();

    await leave();

    await waitFor(() => expect(brightness.isFull).toBe(false));
  });

  test('comes back with the app', async () => {
    const { brightness } = await anOpenBadge();
    await moveAppTo('background');

    await moveAppTo('active');

    await waitFor(() => expect(brightness.isFull).toBe(true));
  });
});
