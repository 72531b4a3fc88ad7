/** A write failed because the device has no free space. `FileStore` and `FileTransfer` reject with it. */
export class DiskFullError extends Error {
  override name = "DiskFullError"

  constructor(options?: ErrorOptions) {
    super("The device has too little free disk space for the write", options)
  }
}
