import type { Entry } from '../entry';

export const GARDEN: Entry[] = [
  {
    id: 'cress-heads',
    title: 'Cress heads',
    summary: 'We give eggshells a face and watch their green hair grow through the week.',
    kind: 'interest',
    topicIds: ['gardening', 'transforming', 'hands'],
    slotId: 'inside',
    place: 'inside',
    minutes: 20,
    mess: 'some',
    noPreparation: false,
    seasons: [],
    materials: [
      'Eggshell halves, boiled and dried, standing in an egg carton',
      'Cotton wool',
      'Cress seeds',
      'Textas',
      'A teaspoon and a cup of water',
    ],
    steps: [
      'Each child draws a face, pressing ever so lightly.',
      'Tuck wet cotton wool inside and sprinkle a pinch of seeds on top.',
      'Line the heads up on a windowsill and give each a spoonful of water daily.',
      'In about a week, hold a hairdressing day.',
    ],
    variations: {
      toddler:
        'Cup the head in your palm while they sprinkle, and have spares ready for the ones that get crushed.',
      preschool: 'Make them the waterer for friends who are away that day.',
      school: 'Suggest growing an extra one in a cupboard and comparing the two.',
    },
    intention:
      'Children take responsibility for something living and notice change from one day to the next.',
    questions: [
      'What is different since you last looked?',
      'Why might the hair be leaning towards the window?',
    ],
    lookFor: ['Adjusting their grip for something fragile', 'Going to check the sill without a reminder'],
    tagIds: ['eylf-2.4', 'eylf-3.2', 'eylf-4.2', 'mtop-2.4', 'mtop-4.2'],
    hazards: [
      {
        kind: 'smallParts',
        note: 'Seeds, cotton wool and broken bits must stay at the table, away from babies.',
      },
      {
        kind: 'plants',
        note: 'Cress belongs to the mustard family and damp sprouts can grow germs, so this crop is not for eating.',
      },
    ],
    allergens: [
      {
        allergen: 'egg',
        substitute:
          'Grow the cress in small paper cups standing on a tray, and leave out both the eggshells and their carton.',
      },
    ],
    extensions: [
      'Draw the same head on three different days.',
      'Sit a carrot top in a saucer and see what it does.',
    ],
  },
  {
    id: 'herb-pots',
    title: 'Our smelling garden',
    summary: 'We pot up mint, basil and parsley, and get to know each one by its smell.',
    kind: 'interest',
    topicIds: ['gardening', 'nature', 'water', 'cooking'],
    slotId: 'outside',
    place: 'outside',
    minutes: 30,
    mess: 'lots',
    noPreparation: false,
    seasons: ['spring', 'summer'],
    materials: [
      'Mint, basil and parsley seedlings',
      'Three plastic pots, already filled with damp soil',
      'Large spoons',
      'A small watering can',
    ],
    steps: [
      'Rub a leaf from each plant and pass the smell around.',
      'Ease a seedling out of its punnet and look at the roots together.',
      'Let the children dig the holes, lower the plants in and firm them down.',
      'Water them, and choose a home for the pots that everyone walks past.',
    ],
    variations: {
      baby: 'Keep them on a rug away from the soil, and brush a washed sprig over their hands and under their nose.',
      toddler:
        'Put just a cupful in the watering can, so they can make many trips without drowning anything.',
      preschool: 'Play guess the herb with eyes shut.',
      school: 'They can read the plant tags and decide which pot needs the sunniest place.',
    },
    intention: 'Children connect growing things with the food and smells of their own homes.',
    questions: ['What does this one remind you of?', 'How will we know when it is thirsty?'],
    lookFor: ['Strong likes and dislikes shown by face or word', 'Mention of a person or meal from home'],
    tagIds: ['eylf-2.4', 'eylf-4.4', 'eylf-1.3', 'mtop-2.4'],
    hazards: [
      {
        kind: 'other',
        note: 'Potting mix can carry Legionella, so open and dampen it beforehand in a mask and gloves, and wash all hands after planting.',
      },
      { kind: 'plants', note: 'Teach that we taste a leaf only when an adult has picked it for us.' },
      { kind: 'sun', note: 'Do the potting under the verandah and carry the pots out afterwards.' },
    ],
    allergens: [],
    extensions: [
      'Ask each family which herb they cook with, and add it.',
      'Pick mint for the water jug at lunch.',
    ],
  },
];
