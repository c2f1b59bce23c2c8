const MAX_FRAMES_PER_SECOND = 30;
/** Rounded down, so that every second refresh of a 60 Hz display qualifies. */
const MIN_FRAME_INTERVAL_MS = Math.floor(1000 / MAX_FRAMES_PER_SECOND);
/** Limits the step after a pause, so that a scene resumes where it stopped. */
const MAX_STEP_MS = 100;
/** The time constant of the exponential smoothing of `scrollOffset`. */
const SCROLL_SMOOTHING_MS = 180;

export interface SceneFrame {
  /** The display timestamp at which the clock produced this frame. */
  timestampMs: number;
  /** Animation time, which excludes pauses. */
  elapsedMs: number;
  /** The smoothed scroll offset that drives the parallax, in points. */
  scrollOffset: number;
}

/** The first frame of the clock, which is also each scene's still frame. */
export const STILL_FRAME: SceneFrame = { timestampMs: 0, elapsedMs: 0, scrollOffset: 0 };

/** Returns the frame that follows `frame`, or null if none is due at `timestampMs`. */
export function getNextFrame(
  frame: SceneFrame,
  timestampMs: number,
  targetScrollOffset: number,
): SceneFrame | null {
  'worklet';
  const intervalMs = timestampMs - frame.timestampMs;
  if (intervalMs < MIN_FRAME_INTERVAL_MS) return null;

  const stepMs = Math.min(intervalMs, MAX_STEP_MS);
  // Each screen and tab has its own offset. Smoothing removes the discontinuity between them.
  const smoothingFactor = 1 - Math.exp(-stepMs / SCROLL_SMOOTHING_MS);
  return {
    timestampMs,
    elapsedMs: frame.elapsedMs + stepMs,
    scrollOffset: frame.scrollOffset + (targetScrollOffset - frame.scrollOffset) * smoothingFactor,
  };
}
