import type { Locator } from '@playwright/test';

const MOVE_STEP_COUNT = 10;

/** Starts a touch at the centre of `target`. Playwright's own touch API can only tap. */
export async function startTouch(target: Locator) {
  await target.scrollIntoViewIfNeeded();
  const page = target.page();
  const session = await page.context().newCDPSession(page);
  const box = await target.boundingBox();
  const x = box.x + box.width / 2;
  const y = box.y + box.height / 2;
  const dispatchTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });

  await dispatchTouch('touchStart', [{ x, y }]);
  return {
    moveUp: (distance: number) =>
      Promise.all(
        Array.from({ length: MOVE_STEP_COUNT }, (_value, index) =>
          dispatchTouch('touchMove', [
            { x, y: y - (distance * (index + 1)) / MOVE_STEP_COUNT },
          ]),
        ),
      ),
    endTouch: () => dispatchTouch('touchEnd', []),
  };
}
