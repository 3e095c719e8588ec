import { type Line, textOf } from "./lines";
import { hasDate } from "../language/sentences";

/** "2/3", "Page 2 of 3", or the address that a browser prints. */
const PAGE_MARK =
  /(?:^|\t)\d\d? ?\/ ?\d\d?$|\bpage \d+(?: ?(?:\/|of) ?\d+)?$|(?:^|\t)(?:(?:https?|file):\/\/\S+|about:blank)(?:\t|$)/i;
/** "1/7/27, 2:32 PM", "07/01/2027 14:32" or "27. 1. 7. 오후 2:32", alone in its cell. */
const STAMP = /^\d{1,4}[./-] ?\d\d?[./-] ?\d{1,4}[.,]? (?:오[전후] )?\d\d?:\d\d(?::\d\d)?(?: ?[AP]M)?$/i;

const hasStamp = ({ cells }: Line) => cells.some(({ text }) => STAMP.test(text));

/** Takes off what printing adds at a page's head and foot. A list whose rows begin like a stamp keeps them. */
export function withoutFurniture(pages: Line[][]): Line[][] {
  const inner = pages.flatMap((page) => page.slice(1, -1));
  const datesDifferently =
    !inner.some(hasStamp) && pages.flat().some((line) => !hasStamp(line) && hasDate(textOf(line)));
  return pages.map((page) =>
    page.filter((line, index) => {
      const isFoot = index === page.length - 1;
      if (isFoot && PAGE_MARK.test(textOf(line)) && (line.cells.length < 3 || hasStamp(line))) return false;
      return !((isFoot || index === 0) && datesDifferently && hasStamp(line));
    }),
  );
}
