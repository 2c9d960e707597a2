import type { Locator } from '@playwright/test';

/** Presses the centre of `locator` and moves by the offsets. The caller releases the mouse. */
export async function startDrag(locator: Locator, offsetX: number, offsetY: number): Promise<void> {
  const box = (await locator.boundingBox())!;
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
  const { mouse } = locator.page();
  await mouse.move(x, y);
  await mouse.down();
  await mouse.move(x + offsetX, y + offsetY, { steps: 10 });
}
