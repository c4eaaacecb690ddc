import type { Entry } from '../entry';

export const GARDEN: Entry[] = [
  {
    id: 'snail-trails',
    title: 'Snail trails',
    summary: 'A garden snail visits for the morning and shows us how it moves and eats.',
    kind: 'interest',
    topicIds: ['minibeasts', 'nature', 'talking'],
    slotId: 'outside',
    place: 'outside',
    minutes: 25,
    mess: 'some',
    noPreparation: false,
    seasons: [],
    materials: [
      'A clear plastic container with air holes in the lid',
      'A spray bottle of water',
      'A lettuce leaf',
      'Dark paper',
      'A magnifying glass',
    ],
    steps: [
      'Early in the day, look under pot rims and strappy leaves for a snail or two.',
      'Settle them in the container on damp, dark paper with the lettuce, and wait quietly for the feelers.',
      'When one climbs the side, watch its foot ripple from underneath.',
      'Trace the silver trails in the air, then return each snail to where it was found.',
    ],
    variations: {
      baby: 'Hold the closed container at their eye level and murmur about whatever they are watching.',
      toddler: 'Practise slow: slow fingers creeping up an arm, slow bodies sliding over the grass.',
      preschool: 'Invite them to draw the spiral from life and to hunt for the eyes.',
      school:
        'They can time ten centimetres of travel and estimate how long the trip to the fence would take.',
    },
    intention:
      'Children slow down enough to observe closely and treat a small living thing with consideration.',
    questions: [
      'How does it get along without any legs?',
      'What might it be telling us when it tucks itself in?',
    ],
    lookFor: [
      'Lowering their voice or keeping still for the snail’s sake',
      'Theories of their own, however unlikely',
    ],
    tagIds: ['eylf-2.4', 'eylf-4.2', 'eylf-5.1', 'mtop-2.4', 'mtop-4.2'],
    hazards: [
      {
        kind: 'animals',
        note: 'Snails and slugs can carry rat lungworm, so only you handle them, nothing goes near a mouth and everyone washes up.',
      },
      { kind: 'other', note: 'Do not collect anywhere that snail bait has been laid.' },
      { kind: 'sun', note: 'Deep shade suits both the snail and its audience.' },
    ],
    allergens: [],
    extensions: [
      'Offer three kinds of leaf and see which gets eaten.',
      'Lay the hose in a giant spiral and walk to its centre.',
    ],
  },
  {
    id: 'who-lives-under-here',
    title: 'Who lives under here?',
    summary: 'We peek under damp cardboard to meet the slaters, worms and beetles of our yard.',
    kind: 'interest',
    topicIds: ['minibeasts', 'wildlife', 'enveloping'],
    slotId: 'outside',
    place: 'outside',
    minutes: 20,
    mess: 'some',
    noPreparation: false,
    seasons: [],
    materials: [
      'A flattened cardboard box',
      'Gardening gloves of cloth or leather, for you',
      'A white tray',
      'A soft paintbrush',
    ],
    steps: [
      'Two days ahead, soak the cardboard and lay it on bare ground in a cool corner.',
      'Collect the children’s guesses, then peel it back while they keep their hands on their knees.',
      'Brush one slater onto the tray for a closer look.',
      'Put the creature back, and its roof too.',
    ],
    variations: {
      toddler:
        'Crouch with them and give names to what they point at, letting them decide how close to come.',
      preschool: 'Compare it with a dry patch, and wonder together why hardly anyone lives there.',
      school: 'Have them tally the finds by number of legs: none, six, eight or more.',
    },
    intention: 'Children learn that the yard is a home to others, and that we look before we touch.',
    questions: ['Why are they all hurrying away?', 'What would it be like to live down there?'],
    lookFor: ['Calling you over instead of grabbing', 'A wary child edging nearer over time'],
    tagIds: ['eylf-2.4', 'eylf-3.3', 'eylf-4.1', 'mtop-2.4', 'mtop-3.3'],
    hazards: [
      {
        kind: 'animals',
        note: 'Spiders, centipedes and snakes shelter in the same places, so check under it with a rake before the children come out.',
      },
      { kind: 'sun', note: 'Go early, in hats, while the ground is cool and the UV is low.' },
    ],
    allergens: [],
    extensions: [
      'Revisit after rain to see who has moved in.',
      'Start a worm farm with the morning tea scraps.',
    ],
  },
  {
    id: 'caterpillar-to-butterfly',
    title: 'Caterpillar to butterfly',
    summary: 'We wriggle, munch, wrap up snugly and come out with wings.',
    kind: 'interest',
    topicIds: ['minibeasts', 'enveloping', 'moving', 'music'],
    slotId: 'together',
    place: 'either',
    minutes: 15,
    mess: 'none',
    noPreparation: true,
    seasons: [],
    materials: ['A bath towel for each child', 'Cushions to be leaves'],
    steps: [
      'Begin curled up tiny, then hatch and wriggle from cushion to cushion, munching.',
      'When the caterpillars are full, wrap each willing one in a towel from the armpits down.',
      'Hum softly while the days and nights go by.',
      'Tap each chrysalis in turn to stretch out and flap away on towel wings.',
    ],
    variations: {
      baby: 'Creep your fingers up their arm as a caterpillar, and flutter your hands above them at the end.',
      toddler: 'Expect to do the wrapping and bursting out many times over.',
      preschool: 'Let them narrate the second round and choose how long the wait lasts.',
    },
    intention: 'Children understand a life cycle by acting it out, moving between effort and stillness.',
    questions: ['What could be happening inside the chrysalis?', 'Where will you fly first?'],
    lookFor: [
      'Anticipating the next stage before you say it',
      'Using arms and legs together to travel on their tummy',
    ],
    tagIds: ['eylf-5.3', 'eylf-3.2', 'eylf-2.4', 'mtop-3.2'],
    hazards: [
      { kind: 'other', note: 'Wrap loosely enough that a child can get out alone, and never over the face.' },
    ],
    allergens: [],
    extensions: [
      'Search the garden for chewed leaves and work out who did it.',
      'Fold wet paintings in half to make matching wings.',
    ],
  },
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
