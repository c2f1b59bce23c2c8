import { getNextFrame, STILL_FRAME } from '@/models/sceneClock';

/** Returns the frames that the clock produces in one second. */
function runClock({ refreshRateHz = 60, targetScrollOffset = 0 }) {
  const frames = [STILL_FRAME];
  for (let refreshIndex = 1; refreshIndex <= refreshRateHz; refreshIndex++) {
    const timestampMs = (refreshIndex * 1000) / refreshRateHz;
    const frame = getNextFrame(frames.at(-1), timestampMs, targetScrollOffset);
    if (frame) frames.push(frame);
  }
  return frames.slice(1);
}

test.each([
  [60, 30],
  [90, 30],
  [120, 30],
  [144, 28],
])('on a %d Hz display, produces %d frames a second', (refreshRateHz, expectedFrameCount) => {
  expect(runClock({ refreshRateHz })).toHaveLength(expectedFrameCount);
});

test('advances in real time', () => {
  expect(runClock({}).at(-1).elapsedMs).toBeCloseTo(1000);
});

test('resumes after a pause without skipping ahead', () => {
  const pausedFrame = { timestampMs: 5000, elapsedMs: 5000, scrollOffset: 0 };

  expect(getNextFrame(pausedFrame, 65_000, 0).elapsedMs).toBeLessThanOrEqual(5100);
});

test('spreads a jump of the scroll offset over several frames', () => {
  const [firstFrame] = runClock({ targetScrollOffset: 500 });

  expect(firstFrame.scrollOffset).toBeLessThan(100);
});

test('reaches the scroll offset within a second', () => {
  expect(runClock({ targetScrollOffset: 500 }).at(-1).scrollOffset).toBeGreaterThan(495);
});
