export const defaultServerUrl: string = location.origin;
