import type { ReactElement } from "react";

import type { FittedPictureProps } from "./fittedPictureProps";

export function FittedPicture({ uri, label, onShown, onFailed }: FittedPictureProps): ReactElement {
  return <img src={uri} alt={label} decoding="sync" style={FIT} onLoad={onShown} onError={onFailed} />;
}

const FIT = {
  position: "absolute",
  width: "100%",
  height: "99%",
  objectFit: "contain",
  objectPosition: "top",
} as const;
