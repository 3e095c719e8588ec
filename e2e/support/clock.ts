/** The tests' tours are in March 2027, and the server judges by its own clock which events are over. */
const SET_BACK_MS = Math.max(0, Date.now() - Date.parse("2027-01-08T12:00Z"));

export const serverNow = () => Date.now() - SET_BACK_MS;

const settingBack = `const { now } = Date; Date.now = () => now() - ${SET_BACK_MS};`;

/** For the environment of the server, and of a command that works on its data. */
export const SERVER_CLOCK = {
  NODE_OPTIONS: `${process.env.NODE_OPTIONS ?? ""} --import=data:text/javascript,${encodeURIComponent(settingBack)}`,
};
