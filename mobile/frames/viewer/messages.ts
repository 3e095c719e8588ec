export type OpenMessage = {
  type: "open";
  mimeType: string;
  name: string;
  /** The page to start at, counted from 1. */
  page: number;
};

/** A file comes as `chunk`s, then `open`. */
export type ToViewer =
  | { type: "chunk"; base64: string }
  | OpenMessage
  | { type: "password"; password: string }
  | { type: "goTo"; page: number }
  | { type: "zoom"; factor: number };

export type FromViewer =
  | { type: "locked"; wasWrong: boolean }
  | { type: "drawn" }
  | { type: "page"; page: number; pageCount: number }
  | { type: "damaged" }
  | { type: "error"; name: string };
