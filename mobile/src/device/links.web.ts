export function ownAppId(): string {
  return location.origin;
}

/** Opens a new tab, so that the itinerary stays where it is. */
export function openLink(url: string): Promise<boolean> {
  // The dialler opens over the page, and would leave a new tab empty.
  if (/^(tel|sms):/.test(url)) return Promise.resolve(window.open(url, "_self") !== null);
  // With "noopener" a blocked tab could not be told from an opened one.
  const tab = window.open(url, "_blank");
  if (tab) tab.opener = null;
  return Promise.resolve(tab !== null);
}

export const openSystemSettings = null;
