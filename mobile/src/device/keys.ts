/** Hears Ctrl+Enter or ⌘+Enter in a browser, until the returned function is called. */
export function onSaveKeys(_listener: (withShift: boolean) => void): (() => void) | undefined {
  return undefined;
}

/** In a browser, the returned function gives the focus back to whatever has it at this call. */
export function rememberFocus(): (() => void) | undefined {
  return undefined;
}
