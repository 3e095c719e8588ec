import { useEffect, useState } from "react";

import { logged } from "../../device/errorLog";
import { watchHeading } from "../../device/heading";

/** Whole degrees clockwise from north, or null without a compass. */
export function useHeading(): number | null {
  const [heading, setHeading] = useState<number | null>(null);
  useEffect(() => {
    const watching = watchHeading((degrees) => setHeading(Math.round(degrees) % 360)).catch(
      logged("reading the compass"),
    );
    return () => void watching.then((stop) => stop?.());
  }, []);
  return heading;
}
