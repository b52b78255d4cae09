/** A file that is written piece by piece, so that a large one is never handled in one go. */
export interface OutgoingFile {
  append: (bytes: Uint8Array) => void;
  /** Opens the share sheet on a phone, and downloads the file in a browser. */
  share: () => Promise<void>;
}

export interface FileSharer {
  create: (name: string, mediaType: string) => OutgoingFile;
  /** Removes any file that is still on the device. */
  clear: () => void;
}
