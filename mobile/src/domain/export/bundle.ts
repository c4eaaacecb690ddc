import type { Photo } from '../records/photo';

/** The largest portfolio, in bytes. */
export const PORTFOLIO_LIMIT = 500e6;

/** A file that is made only when its turn comes, knowing which photos turned out to be missing. */
export type BundleFile<Pages> = { path: string } & (
  { photo: Photo } | { text: (missingIds: string[]) => string } | { pages: (missingIds: string[]) => Pages }
);

/** What goes into a ZIP. */
export type Bundle<Pages = never> = {
  /** What she knows it as: "Mia’s portfolio". */
  title: string;
  /** A file name, without its extension. */
  name: string;
  files: BundleFile<Pages>[];
  estimatedBytes: number;
  limit?: number;
};

export function photoIdsIn({ files }: Bundle<unknown>): string[] {
  return files.flatMap((file) => ('photo' in file ? file.photo.id : []));
}

export function formatBytes(bytes: number): string {
  return bytes >= 1e9
    ? `${(bytes / 1e9).toFixed(1)} GB`
    : `${Math.max(0.1, bytes / 1e6).toFixed(bytes < 1e7 ? 1 : 0)} MB`;
}
