export const apple = null;
