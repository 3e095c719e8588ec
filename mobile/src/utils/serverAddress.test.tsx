// Runs under the phone presets, whose URL is Expo’s own and not Node’s.
import { readServerAddress } from "./serverAddress";

test.each([
  [" Tour.Example.com/ ", "https://tour.example.com"],
  ["HTTPS://tour.example.com:443/join/ABCD2345", "https://tour.example.com"],
  ["tour.example.com:8443", "https://tour.example.com:8443"],
  ["ｔｏｕｒ.example.com", "https://tour.example.com"],
  ["http://192.0.2.7:4540", "http://192.0.2.7:4540"],
])("the address %j is the server %s", (typed, server) => {
  expect(readServerAddress(typed)).toBe(server);
});

test.each([
  "",
  "our server",
  "mina@example.com",
  "https://tour.example.com@other.example",
  "ftp://example.com",
])("%j is no server's address", (typed) => {
  expect(readServerAddress(typed)).toBeNull();
});
