/** The origin of a typed address or a pasted link: https unless it says otherwise. Null if it is neither. */
export function readServerAddress(text: string): string | null {
  const typed = text.normalize("NFKC").trim();
  try {
    const { origin, username } = new URL(typed.includes("://") ? typed : `https://${typed}`);
    // A part before "@" is an e-mail address typed by mistake, or a link that poses as another server's.
    return !username && /^https?:\/\/[\w.:[\]-]+$/.test(origin) ? origin.toLowerCase() : null;
  } catch (error) {
    if (error instanceof TypeError) return null;
    throw error;
  }
}

/** Plain http stays in the name, since it is worth noticing. */
export function serverName(serverUrl: string): string {
  return serverUrl.replace(/^https:\/\//, "");
}
