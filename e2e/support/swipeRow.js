const SWIPE_DISTANCE = 140;
const STEP_COUNT = 10;

/** Swipes `row` toward the leading edge of a layout in `direction`, with touch events. */
export async function swipeRow(row, direction) {
  // Waits until the screen transition has ended and the row receives events.
  await row.click({trial: true});
  const page = row.page();
  const session = await page.context().newCDPSession(page);
  const {x, y, width, height} = await row.boundingBox();
  const distance = direction === 'rtl' ? SWIPE_DISTANCE : -SWIPE_DISTANCE;

  for (let step = 0; step <= STEP_COUNT; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [
        {x: x + width / 2 + (distance * step) / STEP_COUNT, y: y + height / 2},
      ],
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}
