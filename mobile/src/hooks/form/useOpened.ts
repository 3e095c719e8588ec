import { useState } from "react";

/** The first value that there is, kept from then on: a live update must not pull a form from under its user. */
export function useOpened<T>(value: T | undefined): T | undefined {
  const [opened, setOpened] = useState(value);
  if (opened === undefined && value !== undefined) setOpened(value);
  return opened ?? value;
}
