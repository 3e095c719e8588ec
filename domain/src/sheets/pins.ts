import { cleanCell } from "./cells";
import { pinAt } from "../editor/usedBefore";
import { type End, END_FIELDS, ENDS } from "../handoff/place";
import type { EventFields } from "../inputs/event";
import { searchKey } from "../places/searchKey";
import type { ColumnRole } from "../schemas/sheet";

type Cells = Partial<Record<ColumnRole, string | null>>;

/**
 * A checksum of the place that a pin belongs to. Whoever types another hotel into an exported row leaves the pins'
 * cell as it was, and a taxi would go to the old one.
 */
function checksumOf(cells: Cells, end: End): string {
  const { name, address, localAddress } = END_FIELDS[end];
  const place = [end, cells[name], cells[address], cells[localAddress], cells.city].map((text) =>
    searchKey(cleanCell(text ?? "")),
  );
  return [...place.join()].reduce((sum, letter) => (31 * sum + letter.charCodeAt(0)) >>> 0, 0).toString(36);
}

/** Each pin of an event as checksum, latitude and longitude: "1k3x9ab:37.5:127". `cells` is the event's row. */
export function pinsText(event: EventFields, cells: Cells): string {
  return ENDS.flatMap((end) => {
    const pin = pinAt(end, event);
    return pin ? [checksumOf(cells, end), pin.lat, pin.lng].join(":") : [];
  }).join(" ");
}

/** The pins whose places a row still has. */
export function pinsIn(cells: Cells): Partial<EventFields> {
  const pins: Partial<EventFields> = {};
  for (const text of cells.pins?.split(" ") ?? []) {
    const [checksum, lat, lng] = text.split(":");
    const end = ENDS.find((one) => checksumOf(cells, one) === checksum);
    if (!end || !(Math.abs(Number(lat)) <= 90 && Math.abs(Number(lng)) <= 180)) continue;
    pins[END_FIELDS[end].lat] = Number(lat);
    pins[END_FIELDS[end].lng] = Number(lng);
  }
  return pins;
}
