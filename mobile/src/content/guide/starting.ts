import type { Article } from '../article';

export const STARTING: Omit<Article, 'shelf'>[] = [
  {
    id: 'guide-first-week',
    icon: 'compass',
    title: 'Your first week',
    summary: 'Write it once, and let it become the rest',
    sections: [
      {
        heading: 'Tonight',
        text: 'Add each child on Home, with their usual days, any allergies and one or two things they love. Put your name and service in Settings, since they go on everything you print.',
      },
      {
        heading: 'Before the week starts',
        text: 'Open Planning and tap “Fill my week”. Swap anything that doesn’t suit, accept the rest, and print the “Wall program” for your front door.',
      },
      {
        heading: 'While the children are with you',
        text: 'Log the day from the tiles on Home. When something catches your eye, tap the eye beside the child’s name and take a photo or write a sentence.',
      },
      {
        heading: 'When you have five minutes',
        text: 'Open that observation. “Plan from this” carries it into your program, and “Make a story” turns it into a page for the family. Neither asks you to type it again.',
      },
      {
        heading: 'If you are interrupted',
        text: 'Put the phone down. What you were writing is kept every five seconds. An observation or creation waits in its list as a draft, and Home offers anything else back with “Continue”.',
      },
    ],
  },
  {
    id: 'guide-children',
    icon: 'happy',
    title: 'Children and families',
    summary: 'Profiles, contacts, consent and leaving',
    sections: [
      {
        heading: 'A profile',
        text: 'Only a first name and a date of birth are needed. “Usual days” tell Planning and Home whom to expect. Tick every allergen in the list as well as describing it, so that ideas are checked against it.',
      },
      {
        heading: 'Contacts and siblings',
        text: 'Link brothers and sisters so that their family gets one message for both. If a parent must not receive records, turn on “Do not send” for that contact, and they will never be offered.',
      },
      {
        heading: 'Consent',
        text: 'Each family has two answers: whether other families and your wall may show their child’s first name and photos, and whether social media may. Fairywren keeps each with its date. Until there is an answer it asks you, and never assumes a yes. Keep your service’s signed form as well.',
      },
      {
        heading: 'When a child leaves',
        text: 'Open their page, tap “More”, then “Export portfolio” for the family and “Archive” for you. An archived child leaves Home, keeps every record, and can come back from “Archived children” in Settings.',
      },
      {
        heading: 'Deleting a child',
        text: 'A child’s records must be kept for three years after their last day, so archive rather than delete. “Delete child” asks you to type their first name, then removes their records and photos for good and takes them out of plans and creations shared with others.',
      },
    ],
  },
  {
    id: 'guide-photos',
    icon: 'camera',
    title: 'Photos and the device rule',
    summary: 'Which phone you may use, and where photos go',
    sections: [
      {
        heading: 'Use an authorised device',
        text: 'Since 27 February 2026, images of children in Australian family day care may be taken, kept or sent only on a device that your service has supplied or authorised. A USB drive counts as a device. Ask your coordinator before using Fairywren on your own phone or tablet.',
      },
      {
        heading: 'Where photos are kept',
        text: 'Photos stay inside Fairywren, with their location removed, and the app never adds them to your camera roll. A photo you choose from your album is copied, so the original is still there until you delete it.',
      },
      {
        heading: 'Who is in it',
        text: 'Fairywren can’t see faces. A photo added to one child’s record starts marked with that child. If anyone else is in it, tap the photo and mark them too. Those marks decide who may be sent it.',
      },
      {
        heading: 'If the camera won’t open',
        text: 'Tap “Open Settings” and allow the camera. You can save without a photo meanwhile.',
      },
    ],
  },
  {
    id: 'guide-limits',
    icon: 'alert-circle',
    title: 'What Fairywren doesn’t replace',
    summary: 'Signed records, and your own judgement',
    sections: [
      {
        heading: 'Signed records',
        text: 'Attendance, medication and incident records need set details and signatures. The Daily Record is a note of the day for you and the family, and is none of those. Keep using your service’s forms.',
      },
      {
        heading: 'Your judgement',
        text: 'The experience library was written by an AI model, which also labelled its outcomes, hazards and allergens. No educator has reviewed it. Read each experience, check the packets, and supervise as you always would. An outing still needs its risk assessment and the families’ authorisation.',
      },
      {
        heading: 'Assessment and rating',
        text: 'Fairywren shows what you have documented. It sets no quotas, scores no child, and can’t tell you whether your service meets the National Quality Standard.',
      },
    ],
  },
];
