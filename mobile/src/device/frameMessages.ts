import { READY } from "../../frames/bridge";

export type FramePort<Outgoing> = { send(message: Outgoing): void };

export type HtmlFrameProps<Outgoing, Incoming> = {
  /** The text of a page built from `mobile/frames/`: see `readPage`. */
  html: string;
  title: string;
  /** The page can take messages. Called again, with an empty page, if the system had to restart it. */
  onReady(port: FramePort<Outgoing>): void;
  onMessage(message: Incoming): void;
};

export function deliver<Outgoing, Incoming>(
  text: string,
  { onReady, onMessage }: HtmlFrameProps<Outgoing, Incoming>,
  post: (text: string) => void,
): void {
  const message = JSON.parse(text);
  if (message === READY) onReady({ send: (outgoing) => post(JSON.stringify(outgoing)) });
  else onMessage(message);
}
