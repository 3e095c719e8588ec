export function inviteLink(serverUrl: string, inviteCode: string): string {
  return `${serverUrl}/join/${inviteCode}`;
}

/** Teams host their own servers, so no https link can open the app: an invite's web page offers this one. */
export function inviteAppLink(serverUrl: string, inviteCode: string): string {
  return `lobbycall://join/${encodeURIComponent(inviteCode)}?server=${encodeURIComponent(serverUrl)}`;
}
