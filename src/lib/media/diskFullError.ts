/** A write of `Database`, `FileStore` or `FileTransfer` failed because the device has no free space. */
export class DiskFullError extends Error {
  override name = "DiskFullError"

  constructor(options?: ErrorOptions) {
    super("The device has too little free disk space for the write", options)
  }
}
