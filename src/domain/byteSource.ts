/** A file that is read a piece at a time, so that its size never matters. */
export interface ByteSource {
  name: string;
  size: number;
  /** Gives fewer bytes at the end of the file. Await each read before starting the next. */
  read(offset: number, length: number): Promise<Uint8Array>;
}
