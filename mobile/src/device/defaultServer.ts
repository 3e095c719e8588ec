/** Empty in a build that names no server: sign-in then asks for one. */
export const defaultServerUrl: string = process.env.EXPO_PUBLIC_SERVER_URL?.replace(/\/+$/, "") ?? "";
