const PEOPLE_TONES = ["primary", "pink", "teal", "violet", "saved", "changed"] as const;

/** "Jiwoo Han" is JH, and 한지우 is 지우: in Korean, the given name tells people apart. */
export function initialsOf(name: string): string {
  if (/^[가-힣]{2,4}$/.test(name)) return name.slice(-2);
  const firsts = name.split(/\s+/).map((word) => [...word][0] ?? "");
  return (firsts.length > 1 ? [firsts[0], firsts.at(-1)] : firsts).join("").toUpperCase();
}

export function toneOfName(name: string): (typeof PEOPLE_TONES)[number] {
  const sum = [...name].reduce((total, letter) => total + letter.charCodeAt(0), 0);
  return PEOPLE_TONES[sum % PEOPLE_TONES.length] ?? "primary";
}
