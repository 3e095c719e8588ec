export function onSaveKeys(listener: (withShift: boolean) => void): () => void {
  function hear(event: KeyboardEvent) {
    // While a Hangul syllable is being put together, Enter only finishes it.
    if (event.key !== "Enter" || !(event.ctrlKey || event.metaKey) || event.isComposing) return;
    if (document.querySelector("[aria-modal]")) return;
    event.preventDefault();
    event.stopPropagation();
    if (!event.repeat) listener(event.shiftKey);
  }
  // On the way down, since a text field lets no key bubble up.
  addEventListener("keydown", hear, true);
  return () => removeEventListener("keydown", hear, true);
}

export function rememberFocus(): () => void {
  const focused = document.activeElement;
  return () => {
    if (focused instanceof HTMLElement) focused.focus();
  };
}
