/** Where photos are backed up. A call that cannot finish must reject, so that it can be tried again. */
export type MediaStore = {
  /** Uploads a copy of the file, and gives its key. */
  put: (localUri: string) => Promise<string>;
  /** Gives an address from which this device can read the photo. */
  get: (key: string) => Promise<string>;
  /** Succeeds, too, when the photo is already gone. */
  remove: (key: string) => Promise<void>;
};
