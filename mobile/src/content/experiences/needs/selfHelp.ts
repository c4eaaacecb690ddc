import type { Entry } from '../entry';

const WITHOUT_BREAD =
  'Pile the fillings on cooled slices of roast sweet potato, and keep the bread off the table.';

export const SELF_HELP: Entry[] = [
  {
    id: 'garden-tea-party',
    title: 'Garden tea party',
    summary: 'We fill our own cups, and each other’s, from little jugs on the lawn.',
    kind: 'need',
    topicIds: ['selfHelp', 'water', 'pretend', 'hands'],
    slotId: 'outside',
    place: 'outside',
    minutes: 25,
    mess: 'some',
    noPreparation: true,
    seasons: [],
    materials: [
      'Small, light jugs, clear if possible',
      'Wide cups that do not tip easily',
      'A tray',
      'Drinking water',
      'A cloth for spills',
    ],
    steps: [
      'Fill each jug with only as much as one cup holds.',
      'Show it once, slowly and without talking: one hand on the handle, the other under the spout.',
      'Let the children pour for the teddies, for you and for themselves.',
      'Treat a spill as part of the job by passing the cloth.',
    ],
    variations: {
      baby: 'Help them hold a small open cup with a sip of cooled, boiled water, if they have started on it at home.',
      toddler: 'Steady the cup and say “tip, tip, stop” until they say it for themselves.',
      preschool: 'Give them a fuller jug and ask for just half a cup, please.',
    },
    intention:
      'Children learn to pour where spills do not matter, ready to get their own drink at the table.',
    questions: ['How do you know when to stop?', 'Who is still waiting for a cup of tea?'],
    lookFor: [
      'Lining up the spout before tilting',
      'Straightening the jug before the cup overflows',
      'Wiping up unasked',
    ],
    tagIds: ['eylf-1.2', 'eylf-3.2', 'eylf-1.4', 'mtop-1.2'],
    hazards: [
      { kind: 'water', note: 'Top up the jugs from a capped bottle, so there is no open tub on the ground.' },
      { kind: 'sun', note: 'Lay the party where the shade will last until the final cup.' },
    ],
    allergens: [],
    extensions: ['Put the same jug on the lunch table from now on.', 'Try a funnel and a narrow bottle.'],
  },
  {
    id: 'dress-up-suitcase',
    title: 'The dress-up suitcase',
    summary: 'We zip, pull and wriggle into outfits for a holiday to the beach or the snow.',
    kind: 'need',
    topicIds: ['selfHelp', 'pretend', 'hands', 'enveloping'],
    slotId: 'inside',
    place: 'inside',
    minutes: 30,
    mess: 'some',
    noPreparation: false,
    seasons: [],
    materials: [
      'A suitcase or sports bag',
      'Jackets with chunky zips, shorts and socks, all a couple of sizes too big',
      'Hats and slip-on shoes',
    ],
    steps: [
      'Choose a time when nobody needs to be anywhere.',
      'Let the children decide on the destination and dress for it over their own clothes.',
      'When someone is stuck, do the first part and leave the last, satisfying bit to them.',
      'Announce a change in the weather, so that it all has to come off again.',
    ],
    variations: {
      baby: 'Pop a hat on for them to pull off, and hold a sleeve open for them to push an arm through.',
      toddler:
        'Teach the flip, where they stand at the collar of a jacket on the floor, put both arms in and swing it overhead.',
      preschool: 'Work on starting a zip, first with the jacket on the table and then while wearing it.',
    },
    intention:
      'Children practise dressing with roomy clothes and no hurry, and feel the pride of managing alone.',
    questions: [
      'How can you tell which is the front?',
      'Which bit would you like help with, and which bit is yours?',
    ],
    lookFor: ['Sitting down to get legs in', 'The step at which they now need you, compared with last time'],
    tagIds: ['eylf-1.2', 'eylf-3.2', 'eylf-4.3', 'mtop-1.2'],
    hazards: [
      { kind: 'cords', note: 'Pull the drawstrings out of hoods, and pack no belts, ties or necklaces.' },
    ],
    allergens: [],
    extensions: [
      'Draw half a smiley face inside each shoe to show left and right.',
      'Start getting ready for outside five minutes sooner, so they can do it themselves.',
    ],
  },
  {
    id: 'sandwich-bar',
    title: 'The sandwich bar',
    summary: 'We spread, fill and cut our own lunch, just the way we like it.',
    kind: 'need',
    topicIds: ['selfHelp', 'cooking', 'hands'],
    slotId: 'together',
    place: 'inside',
    minutes: 25,
    mess: 'some',
    noPreparation: false,
    seasons: [],
    materials: [
      'Sliced bread',
      'Mashed avocado',
      'Grated cheese',
      'Finely grated carrot and thinly sliced tomato',
      'Blunt spreaders and small tongs',
    ],
    steps: [
      'Have everyone wash their hands and collect their own plate.',
      'Make yours first, pushing the spread right out to the corners.',
      'Pass the fillings along and let each child take what they want, however odd the result.',
      'After eating, they scrape their plate and carry it to the sink.',
    ],
    variations: {
      baby: 'Load a spoon with a soft food they already know, and leave it on the tray for them to pick up.',
      toddler: 'Give them their own dab of avocado in a dish, since the spreader is bound to be licked.',
      preschool: 'They can choose triangles or squares and work out where to cut.',
      school: 'Leave them to set up the bar and pack it away from start to finish.',
    },
    intention: 'Children manage the whole of a simple meal and listen to their own appetite.',
    questions: [
      'How much will you take so there is enough to go round?',
      'What is your tummy telling you now?',
    ],
    lookFor: ['Easing the pressure on the spreader', 'Asking for something to be passed'],
    tagIds: ['eylf-1.2', 'eylf-3.3', 'eylf-3.2', 'mtop-1.2', 'mtop-3.3'],
    hazards: [
      {
        kind: 'other',
        note: 'Sit and eat with the children, as proud cooks overfill their mouths and choking is silent.',
      },
    ],
    allergens: [
      { allergen: 'wheat', substitute: WITHOUT_BREAD },
      { allergen: 'soy', substitute: WITHOUT_BREAD },
      { allergen: 'sesame', substitute: WITHOUT_BREAD },
      { allergen: 'lupin', substitute: WITHOUT_BREAD },
      {
        allergen: 'dairy',
        substitute: 'Put out cucumber ribbons instead of cheese, and read every label for milk.',
      },
    ],
    extensions: [
      'Set up a low tub so they can wash their own plates.',
      'Take someone else’s order and make it for them.',
    ],
  },
  {
    id: 'paint-it-on-wash-it-off',
    title: 'Paint it on, wash it off',
    summary: 'We give ourselves painted gloves, make a print and chase every speck down the sink.',
    kind: 'need',
    topicIds: ['selfHelp', 'water', 'art'],
    slotId: 'together',
    place: 'inside',
    minutes: 15,
    mess: 'lots',
    noPreparation: true,
    seasons: [],
    materials: [
      'Washable paint',
      'A sheet of paper',
      'Pump soap',
      'A steady step and a towel for each child',
    ],
    steps: [
      'Push up sleeves and rub a blob of paint all over both hands.',
      'Press a print on the paper, then parade to the basin with hands clasped.',
      'Rinse for two seconds and inspect what is left.',
      'Lather for the length of a song, hunting the colour from thumbs and between fingers.',
      'Rinse, turn off the tap and dry.',
    ],
    variations: {
      baby: 'Skip the paint, and wash their hands under a gentle tap, telling them each thing before you do it.',
      toddler: 'One push of the pump is the skill, followed by rubbing until there are bubbles.',
      preschool: 'Do a poor job on your own hands and let them coach you.',
    },
    intention: 'Paint stands in for germs, so children can see for themselves what thorough washing takes.',
    questions: [
      'Where is the colour still hiding?',
      'When do hands need a wash even though they look clean?',
    ],
    lookFor: ['Turning their hands over to check', 'Going through the steps alone before lunch'],
    tagIds: ['eylf-3.3', 'eylf-1.2', 'eylf-4.3', 'mtop-3.3'],
    hazards: [
      {
        kind: 'other',
        note: 'Some paints contain egg and some soaps contain milk or nut oils, so read both labels, and keep paint off eczema.',
      },
      { kind: 'heat', note: 'Set the tap to cold yourself, because a mixer is easily bumped to hot.' },
      { kind: 'falls', note: 'Dry the step between children.' },
    ],
    allergens: [],
    extensions: [
      'Photograph their hands at each stage for a sign above the basin.',
      'Put out a mirror and damp washers for cleaning their own faces after meals.',
    ],
  },
];
