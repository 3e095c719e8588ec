import { cleanLine } from "../schemas/fields";

const SHORT_LINK =
  /https?:\/\/(?:[\w-]+\.)*(?:naver\.me|kko\.to|(?:kko|map)\.kakao\.com|tmap\.life|tmap\.co\.kr)\/\S+\s*$/;
const APP_NAME = /\[(?:네이버|카카오|티맵|naver|kakao|t ?map)[^\]]*\]/i;

/** What Naver Map, KakaoMap and TMAP share: their own name in brackets, the place, its address, and a short link. */
export function readSharedPlace(pasted: string): { name: string | null; address: string } | null {
  if (!SHORT_LINK.test(pasted)) return null;
  const text = pasted.normalize("NFC").replace(SHORT_LINK, "").split(APP_NAME).at(-1) ?? "";
  const [first, ...rest] = text
    .split(/[\r\n]/)
    .map(cleanLine)
    .filter(Boolean);
  if (first === undefined) return null;
  return rest.length > 0 ? { name: first, address: rest.join("\n") } : { name: null, address: first };
}
