/** The device would not store an edit, so it was not saved. */
export class StorageFull extends Error {
  readonly code = "device_full";

  constructor(cause: unknown) {
    super("The device's storage is full.", { cause });
    this.name = "StorageFull";
  }
}
