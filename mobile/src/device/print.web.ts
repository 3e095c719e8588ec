import type { Printable } from "../types/printable";

// The pages join the app's own document, since that is all that the browser's Print command prints.
const ONLY_ON_PAPER = `<style>
@media screen { #paper { display: none } }
@media print {
  html, body { height: auto !important; overflow: visible !important; background: white !important; color-scheme: light }
  body > :not(#paper) { display: none !important }
}</style>`;

const clearPaper = () => document.getElementById("paper")?.remove();

function putOnPaper({ title, body }: Printable): void {
  clearPaper();
  document.body.append(
    Object.assign(document.createElement("div"), { id: "paper", innerHTML: ONLY_ON_PAPER + body }),
  );
  // "Save as PDF" names its file after the title.
  const usualTitle = document.title;
  document.title = title;
  if (document.title !== usualTitle)
    addEventListener("afterprint", () => (document.title = usualTitle), { once: true });
}

export async function printPages(printable: Printable): Promise<void> {
  putOnPaper(printable);
  window.print();
}

/** A browser makes its PDF in the print dialog. */
export const sharePages = (printable: Printable) => printPages(printable);

export function answerPrintCommand(getPrintable: () => Printable): () => void {
  const answer = () => putOnPaper(getPrintable());
  addEventListener("beforeprint", answer);
  return () => {
    removeEventListener("beforeprint", answer);
    clearPaper();
  };
}
