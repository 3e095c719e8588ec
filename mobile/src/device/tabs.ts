export { onlyTab as tabs } from "./onlyTab";
