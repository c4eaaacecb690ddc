import type { Entry } from '../entry';

export const UNWINDING: Entry[] = [
  {
    id: 'smoothie-bar',
    title: 'The smoothie bar',
    summary: 'We invent, name and serve our own blends for afternoon tea.',
    kind: 'interest',
    topicIds: ['cooking', 'selfHelp', 'transforming', 'numbers'],
    slotId: 'after-school',
    place: 'inside',
    minutes: 20,
    mess: 'some',
    noPreparation: false,
    seasons: [],
    materials: [
      'Bananas, frozen mango and tinned peaches',
      'Milk and plain yoghurt',
      'A blender',
      'A measuring cup, a table knife and tumblers',
    ],
    steps: [
      'Have it all on the bench before pick-up, since they will come in starving.',
      'One child takes the orders and works out the total at a cup for each person.',
      'They chop, measure and load, writing down the amounts as they go.',
      'Blend it, taste from clean spoons and adjust.',
      'Sit down together to drink before anyone washes up.',
    ],
    variations: {
      toddler: 'Warn them about the noise, and let them drop the fruit into the jug while you hold it.',
      preschool: 'They can slice the bananas and carry each order to its customer.',
      school: 'Make them responsible for asking you what each customer can and cannot have.',
    },
    intention:
      'Children refuel after school with something they could make again at home, looking after others as they do.',
    questions: ['What does it need more of?', 'How would the recipe change for two extra people?'],
    lookFor: ['Halves and quarters used correctly', 'Serving the younger ones before themselves'],
    tagIds: ['mtop-3.3', 'mtop-1.2', 'mtop-4.3', 'eylf-3.3'],
    hazards: [
      {
        kind: 'sharp',
        note: 'The blender stays unplugged until its lid is on, and only you wash the blades.',
      },
    ],
    allergens: [
      {
        allergen: 'dairy',
        substitute:
          'Blend the fruit with cold water and an extra banana for everybody, leaving out the milk and yoghurt.',
      },
    ],
    extensions: [
      'Work out the cost of a glass and compare it with a café’s price.',
      'Plan next week’s afternoon teas by vote.',
    ],
  },
  {
    id: 'invent-a-board-game',
    title: 'Invent a board game',
    summary: 'We design a game full of shortcuts and disasters, then play it to see if it works.',
    kind: 'interest',
    topicIds: ['numbers', 'turnTaking', 'art'],
    slotId: 'after-school',
    place: 'inside',
    minutes: 45,
    mess: 'none',
    noPreparation: true,
    seasons: [],
    materials: ['The side of a large carton', 'Textas', 'A dice', 'Buttons for counters'],
    steps: [
      'Pick a journey, such as getting to school on the worst morning ever.',
      'Draw a winding track of about forty squares.',
      'Everyone adds two lucky squares and two unlucky ones.',
      'Play it through, stopping to change whatever turns out to be boring or unfair.',
    ],
    variations: {
      preschool: 'Team them with a reader, and let them roll and count out the moves.',
      school: 'Ask for a version in which all the players win or lose together.',
    },
    intention:
      'Children look at luck and fairness from the designer’s side, which makes losing easier to bear.',
    questions: [
      'How does it feel to land there when you are nearly home?',
      'Where could a player get to make a choice?',
    ],
    lookFor: [
      'Accepting their own rule when it goes against them',
      'Moving by adding instead of counting each square',
    ],
    tagIds: ['mtop-2.3', 'mtop-4.1', 'mtop-3.1', 'eylf-2.3', 'eylf-5.4'],
    hazards: [
      {
        kind: 'smallParts',
        note: 'Roll inside a lidded clear container, and keep the buttons and texta lids in the middle of a high table.',
      },
    ],
    allergens: [],
    extensions: [
      'Lend the game to each family for a weekend.',
      'Learn a game from a family’s own tradition, taught by them if they are willing.',
    ],
  },
  {
    id: 'shoes-off-lounge',
    title: 'The shoes-off lounge',
    summary: 'Bags go down, music goes on, and everyone lands in their own way.',
    kind: 'need',
    topicIds: ['feelings', 'settling', 'music', 'school'],
    slotId: 'after-school',
    place: 'inside',
    minutes: 20,
    mess: 'none',
    noPreparation: true,
    seasons: [],
    materials: [
      'Cushions in a corner that the school children have arranged',
      'Quiet music that they take turns to choose',
      'Doodling paper and a few books',
      'A jug of cold water',
    ],
    steps: [
      'Greet each child by name and hold back every question about their day.',
      'Put out afternoon tea, then ask nothing of them for ten minutes while you keep the little ones busy nearby.',
      'Sit down within reach and doodle.',
      'If the mood is right, offer the best, worst and weirdest bits of your own day, and see who follows.',
    ],
    variations: {
      preschool: 'They may visit with a book once the big kids say that the lounge is open.',
      school: 'Some children unwind by moving, so count ten laps of the yard as an equally good choice.',
    },
    intention: 'Children who have held themselves together all day learn what helps them recover.',
    questions: ['How much charge have you got left?', 'Would you like ideas, or shall I just listen?'],
    lookFor: [
      'Saying what they need instead of picking a fight',
      'A weekday that is regularly harder than the others',
    ],
    tagIds: ['mtop-3.1', 'mtop-1.1', 'mtop-3.3', 'eylf-3.1'],
    hazards: [],
    allergens: [],
    extensions: [
      'Give each school child a box for belongings and half-finished projects.',
      'Put out a suggestion jar for next week’s afternoons.',
    ],
  },
  {
    id: 'local-legend-awards',
    title: 'Local legend awards',
    summary: 'We choose someone who helps our neighbourhood and make them a proper thank-you.',
    kind: 'interest',
    topicIds: ['helpers', 'art', 'talking'],
    slotId: 'after-school',
    place: 'inside',
    minutes: 35,
    mess: 'some',
    noPreparation: true,
    seasons: [],
    materials: [
      'Card and coloured pencils',
      'Kitchen foil and a cardboard circle for the medal',
      'A glue stick',
    ],
    steps: [
      'Go back through the day and list everyone whose work helped, from the crossing supervisor to the cleaner.',
      'Have each child argue for a nominee, and agree on how to choose.',
      'Make the medal, and write a citation that names one particular thing the person does.',
      'Plan when to present it and who will speak.',
    ],
    variations: {
      toddler: 'An older child can trace around their hand as a signature.',
      preschool: 'They draw the winner at work and tell a big kid what to write underneath.',
      school: 'Encourage them to think of someone whose work is done when nobody is watching.',
    },
    intention:
      'Children notice the people that a community depends on and find that they can give something back.',
    questions: [
      'What would happen if that person stayed home for a week?',
      'Who do you think hardly ever gets thanked?',
    ],
    lookFor: ['Giving reasons to persuade the group', 'Getting behind a choice that was not theirs'],
    tagIds: ['mtop-2.1', 'mtop-1.4', 'mtop-2.2', 'eylf-2.1'],
    hazards: [
      {
        kind: 'smallParts',
        note: 'Scraps of foil are tempting to toddlers, so clear the offcuts as you go.',
      },
    ],
    allergens: [],
    extensions: [
      'Interview the winner about the best and hardest parts of the job.',
      'Write to the council about one thing that would improve the street.',
    ],
  },
];
