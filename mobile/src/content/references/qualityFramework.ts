import type { Article } from '../article';
import { sectionsFromTags } from './sectionsFromTags';

const shelf = 'National Quality Framework';

const STANDARDS: Record<string, string> = {
  1: 'Standards: 1.1 Program, 1.2 Practice, 1.3 Assessment and planning.',
  2: 'Standards: 2.1 Health, 2.2 Safety.',
  3: 'Standards: 3.1 Design, 3.2 Use.',
  4: 'Standards: 4.1 Staffing arrangements, 4.2 Professionalism.',
  5: 'Standards: 5.1 Relationships between educators and children, 5.2 Relationships between children.',
  6: 'Standards: 6.1 Supportive relationships with families, 6.2 Collaborative partnerships.',
  7: 'Standards: 7.1 Governance, 7.2 Leadership.',
};

export const QUALITY_FRAMEWORK_ARTICLES: Article[] = [
  {
    id: 'nqf',
    shelf,
    icon: 'sync',
    title: 'The framework in brief',
    summary: 'What it is, and where your documentation fits',
    sections: [
      {
        heading: 'What it is',
        text: 'The National Quality Framework sets the rules for education and care across Australia. It is made up of the National Law and Regulations, the National Quality Standard that services are rated against, and the approved learning frameworks: EYLF until school, and MTOP for school children.',
      },
      {
        heading: 'The planning cycle',
        text: 'Observe, assess, plan, implement, evaluate, and around again. An assessor wants to follow that path for each child. When you plan from an observation and then evaluate the plan, Fairywren keeps the links for you.',
        tagIds: ['nqs-1.3.1'],
      },
      {
        heading: 'Critical reflection',
        text: 'A description of the day is not enough. Say why things happened, who was left out and what you changed.',
        tagIds: ['nqs-1.3.2'],
      },
      {
        heading: 'Keeping families informed',
        text: 'Families should be able to see the program and hear how their child is going. The wall program, the day you send home and learning stories all count.',
        tagIds: ['nqs-1.3.3'],
      },
    ],
  },
  {
    id: 'nqs',
    shelf,
    icon: 'ribbon',
    title: 'National Quality Standard',
    summary: 'Seven quality areas and their 40 elements',
    sections: sectionsFromTags('nqs', 'Quality Area', STANDARDS),
  },
  {
    id: 'regulations',
    shelf,
    icon: 'document-text',
    title: 'Rules about records',
    summary: 'A summary as at March 2026, not legal advice',
    sections: [
      {
        heading: 'Documenting learning (regulations 73 and 74)',
        text: 'Your program must further the five outcomes. For each child not yet at school, record their needs, interests, participation and progress in a way that their parents can follow. No format or amount is set.',
      },
      {
        heading: 'Displaying the program (regulation 75)',
        text: 'Put the program where families can see it, and keep a copy at your home.',
      },
      {
        heading: 'When a parent asks (regulation 76)',
        text: 'Parents may ask for their child’s documentation. You can export a portfolio at any time, with or without a subscription.',
      },
      {
        heading: 'Signed records (regulations 87, 92 and 159)',
        text: 'Incident, medication and attendance records need set details and signatures. The daily record in Fairywren does not replace them.',
      },
      {
        heading: 'Numbers (regulation 124)',
        text: 'You may care for at most seven children at once, and no more than four of them may be preschool age or under.',
      },
      {
        heading: 'Confidentiality (regulations 178 and 182)',
        text: 'A child’s records go only to that child’s parents and a few others named in law. A court order can restrict a parent: mark that contact “Do not send”.',
      },
      {
        heading: 'Keeping records (regulation 183)',
        text: 'A child’s records are kept for three years after their last day. Archive a child who leaves rather than deleting them.',
      },
      {
        heading: 'Consent for images (regulation 168)',
        text: 'Since September 2025, your service’s policy must cover parents’ authorisation to take, use and store images of their children.',
      },
      {
        heading: 'Devices (National Law, Part 6A)',
        text: 'Since 27 February 2026, images of children in family day care may be captured, stored or sent only on a device that the service has supplied or authorised. Drives count as devices.',
      },
    ],
  },
];
