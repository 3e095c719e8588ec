/* global jest */
// React pauses a render that may wait after every 5 ms of real time. With fake timers, `findBy…` gives up after a fixed
// number of turns, so a busy machine would run out of them.
jest.mock("scheduler", () => ({ ...jest.requireActual("scheduler"), unstable_shouldYield: () => false }));
