import type { Article } from '../article';
import { LEARNING_FRAMEWORK_ARTICLES } from './learningFrameworks';
import { QUALITY_FRAMEWORK_ARTICLES } from './qualityFramework';

const CREDITS: Article = {
  id: 'credits',
  shelf: 'Sources',
  icon: 'library',
  title: 'Credits and licences',
  summary: 'Where the official wording comes from',
  sections: [
    {
      heading: 'EYLF V2.0',
      text: 'Australian Government Department of Education [AGDE] (2022). Belonging, Being and Becoming: The Early Years Learning Framework for Australia (V2.0). Australian Government Department of Education for the Ministerial Council. Its titles are used under the Creative Commons Attribution 4.0 licence.',
      link: { label: 'Read the CC BY 4.0 licence', url: 'https://creativecommons.org/licenses/by/4.0/' },
    },
    {
      heading: 'MTOP V2.0',
      text: 'The titles of its outcomes, principles and practices come from My Time, Our Place: Framework for School Age Care in Australia (V2.0), by the Australian Government Department of Education.',
    },
    {
      heading: 'National Quality Standard',
      text: 'The numbers and names of its areas, standards and elements are as the Australian Children’s Education and Care Quality Authority (ACECQA) published them in March 2026.',
    },
    {
      heading: 'What is ours',
      text: 'The numbering of the outcomes’ parts, the short labels and all explanations are Fairywren’s. Neither the Department nor ACECQA endorses this app. Where the exact wording matters, check the official documents.',
    },
  ],
};

export const REFERENCES: readonly Article[] = [
  ...LEARNING_FRAMEWORK_ARTICLES,
  ...QUALITY_FRAMEWORK_ARTICLES,
  CREDITS,
];
