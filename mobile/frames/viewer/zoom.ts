const MAX_ZOOM = 8;
const DOUBLE_TAP_ZOOM = 2.5;
const DOUBLE_TAP_MS = 350;
/** Pages are stretched during a pinch, and drawn anew once it has rested this long. */
const SETTLE_MS = 120;

/** Zooms by pinch, double tap and Ctrl with the wheel. Returns a way to zoom about the middle. */
export function enableZoom(
  scroller: HTMLElement,
  column: HTMLElement,
  onSettled: () => void,
): (factor: number) => void {
  let zoom = 1;
  let settling: number | undefined;
  let pinchSpan = 0;
  let lastTapAt = -Infinity;

  function zoomBy(factor: number, x = scroller.clientWidth / 2, y = scroller.clientHeight / 2): void {
    const before = column.getBoundingClientRect();
    zoom = Math.min(Math.max(zoom * factor, 1), MAX_ZOOM);
    column.style.setProperty("--zoom", String(zoom));
    const after = column.getBoundingClientRect();
    scroller.scrollBy(
      after.left + ((x - before.left) / before.width) * after.width - x,
      after.top + ((y - before.top) / before.height) * after.height - y,
    );
    window.clearTimeout(settling);
    settling = window.setTimeout(onSettled, SETTLE_MS);
  }

  function pinch(event: TouchEvent): void {
    const [a, b] = Array.from(event.touches);
    if (!a || !b) return;
    if (event.cancelable) event.preventDefault();
    const span = Math.hypot(a.clientX - b.clientX, a.clientY - b.clientY);
    if (event.type === "touchmove" && pinchSpan > 0) {
      zoomBy(span / pinchSpan, (a.clientX + b.clientX) / 2, (a.clientY + b.clientY) / 2);
    }
    pinchSpan = span;
  }

  function tap({ timeStamp, clientX, clientY }: MouseEvent): void {
    const isSecond = timeStamp - lastTapAt < DOUBLE_TAP_MS;
    lastTapAt = isSecond ? -Infinity : timeStamp;
    if (isSecond) zoomBy(zoom > 1 ? 0 : DOUBLE_TAP_ZOOM, clientX, clientY);
  }

  function wheel(event: WheelEvent): void {
    if (!event.ctrlKey) return;
    event.preventDefault();
    zoomBy(Math.exp(-event.deltaY / 200), event.clientX, event.clientY);
  }

  scroller.addEventListener("touchstart", pinch, { passive: false });
  scroller.addEventListener("touchmove", pinch, { passive: false });
  scroller.addEventListener("wheel", wheel, { passive: false });
  scroller.addEventListener("click", tap);
  return zoomBy;
}
