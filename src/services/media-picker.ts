/** A temporary file. An image is already compressed. */
export type PickedFile = { uri: string; name: string; mimeType: string };

export type VisualMediaKind = 'image' | 'video';

/** Each method resolves to null if the user cancels. */
export type MediaPicker = {
  requestCameraPermission(): Promise<boolean>;
  capture(kind: VisualMediaKind): Promise<PickedFile | null>;
  pickFromLibrary(kinds: VisualMediaKind[]): Promise<PickedFile | null>;
  pickDocument(mimeTypes: string[]): Promise<PickedFile | null>;
  /** Returns what the camera or library delivered after Android ended the app behind it. */
  getInterruptedPick(): Promise<PickedFile | null>;
};
