declare module "fs-native-extensions" {
  /** Takes the system's exclusive lock on an open file, or answers false if someone holds it. */
  export function tryLock(fd: number): boolean;
}
