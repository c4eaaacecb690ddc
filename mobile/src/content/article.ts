type Icon =
  | 'alert-circle'
  | 'bulb'
  | 'calendar'
  | 'camera'
  | 'card'
  | 'cloud-done'
  | 'color-palette'
  | 'compass'
  | 'document-text'
  | 'eye'
  | 'folder-open'
  | 'git-network'
  | 'hand-left'
  | 'happy'
  | 'library'
  | 'paper-plane'
  | 'pricetags'
  | 'print'
  | 'ribbon'
  | 'shield-checkmark'
  | 'star'
  | 'sunny'
  | 'sync';

/** A page of reading, in References or the Guide. */
export type Article = {
  id: string;
  /** The heading it is listed under. */
  shelf: string;
  icon: Icon;
  title: string;
  summary: string;
  sections: ArticleSection[];
};

export type ArticleSection = {
  heading: string;
  text: string;
  /** Tags that the section is about. Each is listed and opens. */
  tagIds?: string[];
  link?: { label: string; url: string };
};
