/** Runs `task` once the next frame is on screen. Returns a function that cancels it. */
export function runAfterPaint(task: () => void): () => void {
  let frameId = requestAnimationFrame(() => {
    frameId = requestAnimationFrame(task);
  });
  return () => cancelAnimationFrame(frameId);
}
