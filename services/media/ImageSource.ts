export type CameraResult =
  { status: 'captured'; uri: string } | { status: 'cancelled' } | { status: 'permissionDenied' };

/** The camera and the photo library. Every URI is temporary until a `FileStore` stores it. */
export interface ImageSource {
  /** Requests the camera permission, then opens the camera. The URI is the unprocessed image. */
  capturePhoto(): Promise<CameraResult>;
  /** Returns the URIs of the unprocessed images in selection order; empty when cancelled. */
  pickPhotos(): Promise<string[]>;
  /** Returns, once, the URIs from a picker that outlived the app's activity on Android. */
  takePendingPhotos(): Promise<string[]>;
  /** Returns an upright JPEG at quality 0.8 whose long edge is at most 2000 px. */
  resizePhoto(uri: string): Promise<string>;
  /** Picks one image and returns it as a small PNG that keeps transparency; null when cancelled. */
  pickLogo(): Promise<string | null>;
  /** Opens this app's page in the system settings, where the permission is granted. */
  openPermissionSettings(): Promise<void>;
}
