/** Paints now and, if `animated`, on every frame until the returned function is called. */
export function paintFrames(paint: () => void, animated: boolean): () => void {
  let request = 0;
  const frame = (): void => {
    paint();
    if (animated) request = requestAnimationFrame(frame);
  };
  frame();
  return () => cancelAnimationFrame(request);
}
