import { logError } from "./logError";
import type { FromViewer } from "./messages";

/** A PDF or a picture. Ratios are width over height, and pages count from 1. */
export type SheetSource = {
  count: number;
  /** That of the first page, which stands for the others until they are drawn. */
  ratio: number;
  draw(page: number, pixelWidth: number): Promise<{ element: HTMLElement; ratio: number }>;
};
export type Sheets = { goTo(page: number): void; sharpen(): void; redraw(): void; currentPage(): number };

type Sheet = { page: number; element: HTMLElement; drawnWidth: number };
type Options = {
  scroller: HTMLElement;
  column: HTMLElement;
  source: SheetSource;
  send(message: FromViewer): void;
};

/** A page starts whole, so that its barcode is in view. A strip narrower than this fills the width instead. */
const NARROWEST_WHOLE = 0.25;

/** Lays the pages out in a column, draws those near the view, and lets go of the others. */
export function showSheets({ scroller, column, source, send }: Options): Sheets {
  if (source.ratio >= NARROWEST_WHOLE) column.style.setProperty("--whole-page", `${source.ratio * 99}vh`);
  const sheets = Array.from({ length: source.count }, (_, index): Sheet => {
    const element = column.appendChild(document.createElement("div"));
    element.className = "sheet";
    element.style.aspectRatio = String(source.ratio);
    return { page: index + 1, element, drawnWidth: 0 };
  });
  const sheetOf = new Map<Element, Sheet>(sheets.map((sheet) => [sheet.element, sheet]));
  const near = new Set<Sheet>();
  let current = 0;
  /** Where `goTo` left the view. The last pages cannot reach the top, and still count as the one asked for. */
  let placedAt = -1;
  let columnWidth = column.offsetWidth;
  let isDrawing = false;
  let hasDrawn = false;

  async function sharpen(): Promise<void> {
    columnWidth = column.offsetWidth;
    if (isDrawing) return;
    const wanted = (sheet: Sheet) => Math.round(sheet.element.offsetWidth * Math.max(devicePixelRatio, 2));
    const [sheet] = [...near]
      .filter((candidate) => wanted(candidate) > 0 && candidate.drawnWidth !== wanted(candidate))
      .sort((a, b) => Math.abs(a.page - current) - Math.abs(b.page - current));
    if (!sheet) return;

    isDrawing = true;
    sheet.drawnWidth = wanted(sheet);
    try {
      place(sheet, await source.draw(sheet.page, sheet.drawnWidth));
      if (!hasDrawn) send({ type: "drawn" });
      hasDrawn = true;
    } catch (error) {
      logError(error);
      // One broken page must not take away a ticket that is already showing.
      if (!hasDrawn) send({ type: "damaged" });
    }
    isDrawing = false;
    await sharpen();
  }

  function place(sheet: Sheet, drawn: { element: HTMLElement; ratio: number }): void {
    const heightBefore = sheet.element.offsetHeight;
    fill(sheet, drawn.element);
    sheet.element.style.aspectRatio = String(drawn.ratio);
    if (!near.has(sheet)) fill(sheet, null);
    const growth = sheet.element.offsetHeight - heightBefore;
    if (growth !== 0 && sheet.page < current) scrollTo(scroller.scrollTop + growth);
  }

  function scrollTo(top: number): void {
    scroller.scrollTop = top;
    placedAt = scroller.scrollTop;
  }

  function setCurrent(page: number): void {
    if (page !== current) send({ type: "page", page, pageCount: source.count });
    current = page;
  }

  function goTo(page: number): void {
    const sheet = sheets[Math.min(Math.max(page, 1), source.count) - 1];
    if (!sheet) return;
    scrollTo(sheet.element.offsetTop);
    setCurrent(sheet.page);
  }

  /** The current page is the one that shows most; of equals the first, or at the very end the last. */
  function followScroll(): void {
    if (scroller.scrollTop === placedAt || scroller.clientHeight === 0) return;
    placedAt = -1;
    const shown = ({ element }: Sheet) => {
      const { top, bottom } = element.getBoundingClientRect();
      return Math.round(Math.min(bottom, scroller.clientHeight) - Math.max(top, 0));
    };
    const direction = scroller.scrollTop + scroller.clientHeight >= scroller.scrollHeight - 1 ? -1 : 1;
    const [most] = [...near].sort((a, b) => shown(b) - shown(a) || direction * (a.page - b.page));
    if (most && shown(most) > 0) setCurrent(most.page);
  }

  const observer = new IntersectionObserver(
    (entries) => {
      for (const { target, isIntersecting } of entries) {
        const sheet = sheetOf.get(target);
        if (sheet && isIntersecting) near.add(sheet);
        else if (sheet && near.delete(sheet)) fill(sheet, null);
      }
      followScroll();
      void sharpen();
    },
    { root: scroller, rootMargin: "60% 0px" },
  );
  for (const { element } of sheets) observer.observe(element);
  scroller.addEventListener("scroll", followScroll, { passive: true });
  // Turning the phone, or being hidden under another screen, moves every page.
  new ResizeObserver(() => {
    if (column.offsetWidth !== columnWidth) goTo(current);
    void sharpen();
  }).observe(scroller, { box: "border-box" });

  function redraw(): void {
    for (const sheet of near) sheet.drawnWidth = 0;
    void sharpen();
  }

  return { goTo, sharpen, redraw, currentPage: () => current };
}

function fill(sheet: Sheet, content: HTMLElement | null): void {
  const old = sheet.element.firstChild;
  // iOS frees a canvas's memory only once it is resized.
  if (old instanceof HTMLCanvasElement) old.width = old.height = 0;
  if (old !== content) sheet.element.replaceChildren(...(content ? [content] : []));
  if (!content) sheet.drawnWidth = 0;
}
