import { citiesNamed, type Named } from "./placeNames";
import { toTown, type TownFind } from "./towns";
import { VENUE_WORDS } from "./vocabulary";

/** Venues and districts that are so well known that a notice leaves their town out. */
const LANDMARKS = Object.entries({
  서울: /^(?:올림픽(?:공원|홀|체조|핸드볼|주경기)|잠실|고척|장충체육|예술의전당|세종문화회관|롯데콘서트홀|블루스퀘어|코엑스|국립극장|대학로|(?:송파|강남|서초|마포|종로|용산|광진|영등포)구)/,
  고양: /^킨텍스/,
  부산: /^(?:벡스코|해운대)/,
  대구: /^엑스코/,
  인천: /^(?:인스파이어|송도컨벤시아)/,
  광주: /^김대중컨벤션/,
});

/** Korean writes a venue's town into its name, as in 대전예술의전당, or takes it as known, as with 올림픽공원. */
export function koreanVenueFind({ text, start }: Named): TownFind | null {
  if (!/^[가-힣]{3,}$/.test(text)) return null;
  const known = LANDMARKS.find(([, names]) => names.test(text))?.[0];
  const name = known ?? (text.length > 3 && VENUE_WORDS.test(text) ? text.slice(0, 2) : null);
  const cities = name ? citiesNamed(name) : [];
  if (!name || cities[0]?.countryCode !== "KR") return null;
  return {
    start,
    end: start + 2,
    town: toTown(cities, name, "from_a_name"),
    stands: "inName",
    isFaint: false,
    weight: 1,
  };
}
