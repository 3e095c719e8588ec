export type MapMarker = {
  lat: number;
  lng: number;
  name: string;
  color: string;
  /** A person has both. A place of the day has neither. */
  userId?: string;
  initials?: string;
};

export type ToMap = {
  markers: MapMarker[];
  tileUrl: string | null;
  isDark: boolean;
  land: { fill: string; edge: string };
  controls: { ground: string; text: string };
  words: { language: string; zoomIn: string; zoomOut: string };
};

export type FromMap = { userId: string };
