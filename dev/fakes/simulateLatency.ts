/** Starts no timer for 0, so that the fakes also resolve under Jest's fake timers. */
export async function simulateLatency(durationMs: number): Promise<void> {
  if (durationMs > 0) await new Promise((resolve) => setTimeout(resolve, durationMs));
}
