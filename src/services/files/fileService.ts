export const JSON_MIME_TYPE = 'application/json';

export interface PickedFile {
  readonly name: string;
  readonly sizeBytes: number;
  /** Decodes the file as UTF-8. */
  readText(): Promise<string>;
  /** Frees the picker's temporary copy. The user's file is not affected. */
  releaseCopy(): void;
}

export interface FileService {
  /**
   * Opens the share sheet, or starts a download on web. The content is `chunks`, concatenated.
   * Calls must not overlap: Android throws if a second share sheet is requested while one is open.
   */
  shareJsonFile(fileName: string, chunks: readonly string[]): Promise<void>;
  /** Resolves to null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Deletes the copies that `shareJsonFile` left in the app's cache. */
  clearSharedFiles(): void;
}
