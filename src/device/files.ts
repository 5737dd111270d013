import type { ByteSource } from '../domain/byteSource';

export interface PickedFile {
  uri: string;
  name: string;
}

export interface OpenFile extends ByteSource {
  close(): void;
}

/** A temporary file that is written a piece at a time, and then shared or discarded. */
export interface OutgoingFile {
  write(bytes: Uint8Array): Promise<void>;
  /** Closes the file and offers it in the phone's share sheet. */
  share(mimeType: string): Promise<void>;
  discard(): Promise<void>;
}

export interface Files {
  /** For videos and logs, which can be huge. Empty when the driver cancels. */
  pickRecordings(): Promise<PickedFile[]>;
  /** For a spreadsheet or an archive. Null when the driver cancels. */
  pickDocument(): Promise<PickedFile | null>;
  open(file: PickedFile): Promise<OpenFile>;
  /** Deletes the app's copy of a picked file, if it has one. The driver's own file stays. */
  release(file: PickedFile): Promise<void>;
  create(name: string): Promise<OutgoingFile>;
}

export interface Videos {
  /** Makes a picked video last across restarts, and gives the address to store. */
  keep(file: PickedFile, userId: string): Promise<string>;
  /** A URI that plays, or null when the file has gone. */
  locate(address: string): Promise<string | null>;
  /** Deletes the app's copies of this user's other videos. The driver's own files stay. */
  keepOnly(addresses: readonly string[], userId: string): Promise<void>;
}
