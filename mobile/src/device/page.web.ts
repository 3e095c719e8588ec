export function holdPage(): () => void {
  const ask = (event: Event) => event.preventDefault();
  addEventListener("beforeunload", ask);
  return () => removeEventListener("beforeunload", ask);
}

export function setPageLanguage(locale: string): void {
  document.documentElement.lang = locale;
}
