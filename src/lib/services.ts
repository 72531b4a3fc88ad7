/** The device capabilities that `src/lib` depends on. The phone, the preview and tests each supply their own. */

export type SqlValue = string | number | null

/** One SQLite connection. It does not isolate concurrent transactions; `Database` serialises them. */
export interface SqlConnection {
  /** Runs one or more statements that take no parameters. */
  execute(sql: string): Promise<void>
  /** Runs one statement with positional parameters and returns its rows, if any. */
  query<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>
  close(): Promise<void>
}

export interface SqliteService {
  open(fileName: string): Promise<SqlConnection>
  /** Deletes a database whose connection is closed. */
  remove(fileName: string): Promise<void>
}

export interface SecureStore {
  get(key: string): Promise<string | null>
  set(key: string, value: string): Promise<void>
  remove(key: string): Promise<void>
}

export interface NetworkMonitor {
  isConnected(): Promise<boolean>
  /** Returns the function that unsubscribes `listener`. */
  subscribe(listener: (isConnected: boolean) => void): () => void
}

export interface FileWriter {
  write(chunk: Uint8Array): Promise<void>
  close(): Promise<void>
}

export interface FileReader {
  size: number
  read(offset: number, length: number): Promise<Uint8Array>
  close(): Promise<void>
}

/** Files under the document directory. Every `path` is relative to it, because iOS changes its prefix. */
export interface FileStore {
  /** The URI that image views, players and the share sheet accept. */
  getUri(path: string): Promise<string>
  /** The size in bytes, or `null` when the file does not exist. */
  getSize(path: string): Promise<number | null>
  /** Moves the temporary file at `uri` to `path`, creating parent directories. */
  moveIn(uri: string, path: string): Promise<void>
  /** Deletes a file or a directory tree. A missing `path` is not an error. */
  remove(path: string): Promise<void>
  /** Creates or truncates `path`, creating parent directories. */
  openWriter(path: string): Promise<FileWriter>
  /** Opens a URI from `getUri` or from a system picker. */
  openReader(uri: string): Promise<FileReader>
}

export interface TransferRequest {
  url: string
  path: string
  headers: Record<string, string>
  signal: AbortSignal
  onProgress(transferredBytes: number, totalBytes: number): void
}

export interface UploadRequest extends TransferRequest {
  mimeType: string
  /** Form fields, sent before the `file` part. */
  fields: Record<string, string>
}

/** Both methods reject on a network error or an abort, and resolve with any HTTP status. */
export interface FileTransfer {
  upload(request: UploadRequest): Promise<{ status: number; body: string }>
  /** Creates `path` only after a complete 200 response. */
  download(request: TransferRequest): Promise<{ status: number }>
}

export interface DeviceServices {
  apiUrl: string
  fetch: typeof fetch
  sqlite: SqliteService
  secureStore: SecureStore
  network: NetworkMonitor
  files: FileStore
  transfer: FileTransfer
  /** A random UUID. */
  createId(): string
  /** The device's clock in epoch milliseconds, which may be wrong. */
  now(): number
}
