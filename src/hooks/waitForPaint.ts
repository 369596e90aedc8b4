/** Resolves after the next frame is drawn, so that a busy state shows before synchronous work blocks the thread. */
export function waitForPaint(): Promise<void> {
  return new Promise(resolve => {
    requestAnimationFrame(() => requestAnimationFrame(() => resolve()));
  });
}
