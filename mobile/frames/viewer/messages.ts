export type OpenMessage = {
  type: "open";
  mimeType: string;
  name: string;
  /** The page to start at, counted from 1. With null, nothing is shown before a `goTo`. */
  page: number | null;
};

/** The pages that hold every word of a search. A scan has no text at all. */
export type Hits = { pages: number[]; hasText: boolean };

/** A file comes as `chunk`s, then `open`. */
export type ToViewer =
  | { type: "chunk"; base64: string }
  | OpenMessage
  | { type: "password"; password: string }
  | { type: "goTo"; page: number }
  | { type: "zoom"; factor: number }
  | { type: "readText" }
  | { type: "search"; text: string }
  | { type: "takePicture"; page: number };

export type FromViewer =
  | { type: "locked"; wasWrong: boolean }
  | { type: "opened"; pageCount: number }
  | { type: "text"; texts: string[] }
  | ({ type: "hits" } & Hits)
  | { type: "picture"; base64: string }
  | { type: "drawn" }
  | { type: "page"; page: number; pageCount: number }
  | { type: "damaged" }
  | { type: "error"; name: string };
