import { PHONE } from '../support/browser';

export const SIZES = {
  phone: PHONE.viewport,
  small: { width: 320, height: 568 },
  landscape: { width: 844, height: 390 },
  tablet: { width: 820, height: 1180 },
};

/** Lists measure themselves over a few frames, and only then ask for their pictures. */
const settle = (phone) =>
  phone.evaluate(async () => {
    for (let frame = 0; frame < 6; frame++) await new Promise(requestAnimationFrame);
    await new Promise((resolve) => requestIdleCallback(resolve, { timeout: 1000 }));
    await Promise.allSettled([...document.images].map((image) => image.decode()));
  });

/** Saves what the phone shows in each size, and leaves it in its usual one. */
export async function capture(phone, stem, sizes) {
  for (const size of sizes) {
    await phone.setViewportSize(SIZES[size]);
    await settle(phone);
    await phone.screenshot({ path: `${stem}.${size}.png`, style: '* { outline: none }' });
  }
  await phone.setViewportSize(SIZES.phone);
  await settle(phone);
}
