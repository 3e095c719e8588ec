import type { Tabs } from "./deviceTypes";

export const onlyTab: Tabs = {
  exclusively: (task) => task(),
  announce() {},
  onAnnouncement: () => () => {},
};
