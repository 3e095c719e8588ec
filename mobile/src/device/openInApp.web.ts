/** In this tab: the page stays whether or not the app is installed, where a new tab would be left blank. */
export function openInApp(link: string): void {
  window.open(link, "_self");
}
