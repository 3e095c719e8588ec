/** Hands a link from a web page to the installed app. Null in the app itself. */
export const openInApp: ((link: string) => void) | null = null;
