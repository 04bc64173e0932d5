export type PhotoSource = 'camera' | 'library';

/** Why a photo that the user chose, or wanted to, could not be had. */
export type PickProblem = 'heic' | 'unreadable' | 'cameraRefused' | 'libraryRefused' | 'noCamera';

export interface Picked {
  /** Each in base64, and no larger than `MAX_PHOTO_SIDE`. */
  jpegs: string[];
  problem?: PickProblem;
}

export interface Photos {
  sources: PhotoSource[];
  /**
   * Gives none if the user backs out. A browser's chooser takes no limit, so it may give more than `max`.
   * The picker may show `waitText` while it compresses them.
   */
  pick: (source: PhotoSource, max: number, waitText: string) => Promise<Picked>;
  /** Like `fetch`, but reports the share of the body that has been sent. */
  send: (url: string, init: RequestInit, onProgress: (share: number) => void) => Promise<Response>;
  /** Removes every picked or cached image from the device. */
  forget: () => Promise<void>;
}

export const JPEG_QUALITY = 0.8;
