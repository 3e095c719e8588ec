/** The text of a block that the build put into this page. */
export function embedded(name: string): string {
  const text = document.getElementById(name)?.textContent;
  if (!text) throw new Error(`The viewer holds no ${name}.`);
  return text;
}
