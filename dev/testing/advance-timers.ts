/** Advances the fake timers and settles the promises that follow. Tests that render use `advanceTime` of render-app.tsx. */
export async function advanceTimers(durationMs = 0): Promise<void> {
  await jest.advanceTimersByTimeAsync(durationMs);
}
