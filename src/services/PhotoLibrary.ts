export type MediaType = 'image' | 'video';

/** Add-only access to the photo library. */
export interface PhotoLibrary {
  /** True once the user has refused the permission. It never prompts. */
  isPermissionDenied(): Promise<boolean>;
  /** Asks for the permission if necessary, then adds the file at `path`. */
  saveFile(path: string, mediaType: MediaType): Promise<'saved' | 'denied'>;
}
