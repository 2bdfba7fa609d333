const WIDTH = 585;
const HEIGHT = 1266;
const TITLE_FONT = '42px Inter-Bold';
const BODY_FONT = '30px Inter-Regular';

async function drawOrderScreenshot(orderNumber: number) {
  const name = `Order ${orderNumber}`;
  const canvas = document.createElement('canvas');
  canvas.width = WIDTH;
  canvas.height = HEIGHT;
  const context = canvas.getContext('2d', { willReadFrequently: true })!;

  context.fillStyle = 'white';
  context.fillRect(0, 0, WIDTH, HEIGHT);
  context.fillStyle = `hsl(${orderNumber * 47} 55% 30%)`;
  context.fillRect(0, 0, WIDTH, 260);

  context.font = TITLE_FONT;
  context.fillStyle = 'white';
  context.fillText(`Ready: ${name}`, 36, 200);

  context.font = BODY_FONT;
  context.fillStyle = '#162033';
  context.fillText(
    `Your pickup code is ${482000 + orderNumber * 137}`,
    36,
    350,
  );
  context.fillText('Show it at the counter', 36, 410);

  const response = await fetch(canvas.toDataURL());
  return { name, image: await response.blob() };
}

/** Draws `count` screenshots, each with its own number and pickup code. */
export async function drawOrderScreenshots(count: number) {
  await Promise.all(
    [TITLE_FONT, BODY_FONT].map(font => document.fonts.load(font)),
  );
  return Promise.all(
    Array.from({ length: count }, (_, index) => drawOrderScreenshot(index + 1)),
  );
}
