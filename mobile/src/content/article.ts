type Icon = 'compass' | 'document-text' | 'hand-left' | 'library' | 'ribbon' | 'star' | 'sync';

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
