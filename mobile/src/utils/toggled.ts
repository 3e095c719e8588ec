export function toggled<T>(list: T[], element: T): T[] {
  return list.includes(element) ? list.filter((other) => other !== element) : [...list, element];
}
