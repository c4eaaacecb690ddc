export type MediaStore = {
  put: (localUri: string) => Promise<string>;
  get: (key: string) => Promise<string>;
  remove: (key: string) => Promise<void>;
};
