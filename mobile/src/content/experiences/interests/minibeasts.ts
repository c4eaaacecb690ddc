import type { Entry } from '../entry';

export const MINIBEASTS: Entry[] = [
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
      'Early in the day, put on cloth gardening gloves and search among damp, strappy leaves for a snail or two.',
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
        note: 'Snails and slugs can carry rat lungworm, so only you handle them, nothing goes near a mouth and everyone washes their hands.',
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
];
