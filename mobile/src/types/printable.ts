/** Pages of HTML, and the paper that a phone puts them on, in points. A browser asks for the paper itself. */
export type Printable = {
  title: string;
  locale: string;
  body: string;
  width: number;
  height: number;
  margin: number;
};

export function wholePage({ locale, body }: Printable, head = ""): string {
  return `<!doctype html><html lang="${locale}"><meta charset="utf-8">${head}<body style="margin: 0">${body}</body></html>`;
}
