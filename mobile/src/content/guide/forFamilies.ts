import type { Article } from '../article';

export const FOR_FAMILIES: Omit<Article, 'shelf'>[] = [
  {
    id: 'guide-creations',
    icon: 'color-palette',
    title: 'Stories, posters and displays',
    summary: 'You add the words, and the page arranges itself',
    sections: [
      {
        heading: 'Starting',
        text: 'Tap “Make a story” on an observation or plan, or choose a kind in Creations. Each template is shown already filled with your own words and photos. The row above them changes what it starts from.',
      },
      {
        heading: 'Editing',
        text: 'Tap a part of the page, or its row in the list, to change it. “Add a part” adds more, and a longer story runs on to further pages. Empty parts and private notes never print. Leave the family’s comment empty to print lines for them to write on.',
      },
      {
        heading: 'Design',
        text: '“Design” changes the theme or template, and nothing you wrote is lost. “Ink saver” prints outlines instead of colour. Posters and displays can be A3.',
      },
      {
        heading: 'Photos',
        text: 'Photos arrange themselves. If one is cut in the wrong place, use “Crop and rotate”. You can reuse any photo already in a child’s records.',
      },
      {
        heading: 'Some templates have a trick',
        text: '“Daily routine” draws a clock for each line that starts with a time. “Picture steps” pairs each step with a photo, in order. “Name labels” and “Birthdays” fill themselves from your children. “Banner” turns its title into flags to cut out.',
      },
      {
        heading: 'Certificates',
        text: 'Tick the children. Each gets an award line to suit their interests: tap “Another line”, or write your own. You can print them all at once, or send each family theirs.',
      },
      {
        heading: 'Your own templates',
        text: 'Save any creation as a template from its menu. It keeps the design and headings, and none of the children’s names, words or photos.',
      },
    ],
  },
  {
    id: 'guide-sharing',
    icon: 'paper-plane',
    title: 'Sending and posting',
    summary: 'E-mail, messages, social media and print',
    sections: [
      {
        heading: 'Share',
        text: 'Open any record and tap “Share”. The pages you see are what will leave. “Who is it for?” switches between a family, your wall, and you or your coordinator. “Print” and “Save PDF” are at the bottom.',
      },
      {
        heading: 'E-mail and messages',
        text: '“E-mail” attaches the PDF, and “Message” a picture. Each family gets a message of their own, in your phone’s usual app. Fairywren can’t tell whether you pressed send, so it says only that the message was opened. With no mail app, tap “Share another way”.',
      },
      {
        heading: 'Social media',
        text: '“Social” warns you every time. It uses first names only, and only children whose family has agreed. Look over the picture before you tap “Share image”. Evaluations and reflections are never posted.',
      },
    ],
  },
  {
    id: 'guide-privacy',
    icon: 'shield-checkmark',
    title: 'Who sees what',
    summary: 'The checks made before anything leaves',
    sections: [
      {
        heading: 'A family',
        text: 'Their own child in full, without your private notes. Another child appears by first name and photo only with consent, and otherwise as a friend. They never get another child’s health, goals or own paragraph.',
      },
      {
        heading: 'The wall and social media',
        text: 'First names and photos of children with consent, and no health details, goals or private notes.',
      },
      {
        heading: 'Questions before it leaves',
        text: 'You may be asked whether a family has agreed, who is in a photo, or whether some words are a name or about a child’s health. If you can’t say, tap “Not sure: leave out for now”. “Left out” lists what was held back, and why.',
      },
      {
        heading: 'What only you can check',
        text: 'Fairywren can’t see faces, and won’t spot a nickname or a misspelt name. Read the page, and check who is marked in each photo.',
      },
    ],
  },
];
