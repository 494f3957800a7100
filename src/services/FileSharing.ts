export type MimeType = 'video/mp4' | 'image/png' | 'application/octet-stream';

export interface FileSharing {
  /** Returns an unused path in the cache directory that ends with `fileName`, which must be a safe name. */
  createCachePath(fileName: string): Promise<string>;
  writeFile(
    path: string,
    content: string,
    encoding: 'utf8' | 'base64',
  ): Promise<void>;
  /** Opens the system share sheet. Dismissing it is not an error. */
  shareFiles(paths: readonly string[], mimeType: MimeType): Promise<void>;
  /** Deletes earlier exports. Call it at launch: a receiving app may read a file after shareFiles resolves. */
  clearCache(): Promise<void>;
}
