import type { Entry } from '../entry';

export const GAMES: Entry[] = [
  {
    id: 'house-rules-handball',
    title: 'House rules handball',
    summary: 'We chalk up a court and agree on our own version of the playground classic.',
    kind: 'interest',
    topicIds: ['ballGames', 'turnTaking', 'movement'],
    slotId: 'after-school',
    place: 'outside',
    minutes: 30,
    mess: 'none',
    noPreparation: true,
    seasons: [],
    materials: ['A tennis ball', 'Chalk', 'Paper and a pencil for the rules'],
    steps: [
      'Ask the children to teach you how it is played at their school.',
      'Where their versions differ, have them settle on five rules and write them down.',
      'Play for ten minutes, replaying any point that is disputed.',
      'Hold a drinks break at which one rule may be changed.',
    ],
    variations: {
      preschool: 'Let them catch the ball and bounce it back, with no getting out.',
      school:
        'Strong players can take a handicap of their own choosing, such as the other hand or a bigger square.',
    },
    intention: 'Children make, test and amend rules, and practise losing a point without leaving the game.',
    questions: ['How should we decide when nobody saw where it landed?', 'Who does that rule help most?'],
    lookFor: ['Calling themselves out', 'Placing a shot instead of just hitting hard'],
    tagIds: ['mtop-2.3', 'mtop-3.2', 'mtop-5.1', 'eylf-2.3', 'eylf-3.2'],
    hazards: [
      {
        kind: 'other',
        note: 'Never use the driveway as the court, since families arrive by car at this hour.',
      },
      { kind: 'smallParts', note: 'Box the chalk once the lines are down if little ones are about.' },
      { kind: 'sun', note: 'The morning’s sunscreen has worn off by three, so put on more.' },
    ],
    allergens: [
      {
        allergen: 'latex',
        substitute:
          'Use a vinyl play ball, because tennis balls and high-bounce balls contain natural rubber.',
      },
    ],
    extensions: [
      'Challenge a parent to a rally at pick-up.',
      'Ask grandparents what they played at lunchtime, and try it.',
    ],
  },
  {
    id: 'coach-for-a-day',
    title: 'Footy coach for a day',
    summary: 'The big kids plan a training session and put the rest of us through our paces.',
    kind: 'interest',
    topicIds: ['ballGames', 'movement', 'moving', 'trajectory'],
    slotId: 'after-school',
    place: 'outside',
    minutes: 35,
    mess: 'none',
    noPreparation: true,
    seasons: [],
    materials: [
      'A soft cloth footy or round ball',
      'Plastic cups for markers',
      'A washing basket for a target',
      'A notebook',
    ],
    steps: [
      'Over afternoon tea, have the coach sketch three drills from their favourite code.',
      'They set up the ground and demonstrate each one.',
      'Join the squad as a beginner who needs things broken down.',
      'Record everyone’s best out of ten, to be beaten only by themselves next week.',
    ],
    variations: {
      toddler: 'They can run the ball to the basket and dunk it, to a roar from the crowd.',
      preschool: 'Ask the coach to teach them one thing, such as making a cradle with their arms to catch.',
      school: 'Set them the coach’s rule of naming something done well before giving a tip.',
    },
    intention:
      'Children are recognised for what they know, and understand a skill better by having to teach it.',
    questions: [
      'How could you change this drill for someone half your size?',
      'What does a good coach say after a miss?',
    ],
    lookFor: ['Splitting a movement into steps', 'Patience with a player who does not get it'],
    tagIds: ['mtop-1.3', 'mtop-3.2', 'mtop-1.4', 'eylf-3.2'],
    hazards: [
      {
        kind: 'falls',
        note: 'With such a range of sizes there is no tackling, and big kicks wait until the small players are off the field.',
      },
      { kind: 'sun', note: 'Train in the shadow of the house, with water bottles on the boundary.' },
    ],
    allergens: [],
    extensions: ['Commentate a slow-motion replay of the best goal.', 'Graph a month of personal bests.'],
  },
  {
    id: 'backyard-mini-golf',
    title: 'Backyard mini golf',
    summary: 'Each of us designs a hole, with tunnels, ramps and traps, and then we play the course.',
    kind: 'interest',
    topicIds: ['numbers', 'ballGames', 'building', 'trajectory'],
    slotId: 'after-school',
    place: 'either',
    minutes: 45,
    mess: 'some',
    noPreparation: true,
    seasons: [],
    materials: [
      'Long cardboard tubes for clubs',
      'Ball-pit balls',
      'Containers laid on their sides for holes',
      'Boxes, books and towels for obstacles',
      'Paper for scorecards',
    ],
    steps: [
      'Give each designer a patch of ground and a share of the junk.',
      'They must sink their own hole three times, and set its par from the results.',
      'Rule up scorecards and play the round together.',
      'Add the totals, then allow five minutes for renovations and go again.',
    ],
    variations: {
      toddler: 'Bowling the ball by hand through a tunnel is their version.',
      preschool: 'Have them count their hits out loud and make a stroke on the card for each.',
      school: 'They can keep a running score above or below par, and build a hole that needs a rebound.',
    },
    intention:
      'Children use angles and arithmetic for their own ends, and tune a design by watching others use it.',
    questions: ['Where does the ball need to hit the wall?', 'What makes a hole hard but still fun?'],
    lookFor: ['Changing a layout after someone struggles', 'Shortcuts for adding a column of scores'],
    tagIds: ['mtop-4.2', 'mtop-4.3', 'mtop-3.2', 'eylf-4.2', 'eylf-5.4'],
    hazards: [{ kind: 'other', note: 'Clubs stay below the knee, and spectators stand two big steps back.' }],
    allergens: [],
    extensions: ['Give the course a theme and a printed map.', 'Add a moving obstacle worked by a friend.'],
  },
  {
    id: 'elastics',
    title: 'Ankles, knees, elastics',
    summary: 'We learn an old playground jumping game and make up routines of our own.',
    kind: 'interest',
    topicIds: ['movement', 'moving', 'music', 'turnTaking'],
    slotId: 'after-school',
    place: 'either',
    minutes: 25,
    mess: 'none',
    noPreparation: false,
    seasons: [],
    materials: [
      'Three metres of sewing elastic, knotted into a loop',
      'Two heavy chairs, if you are short of players',
    ],
    steps: [
      'Stretch the loop around two sets of ankles.',
      'Teach a simple run of inside, outside, inside, on.',
      'Fit it to a chant made from the names of nearby suburbs or towns.',
      'A clean run raises the height, and a miss means swapping with an end.',
    ],
    variations: {
      preschool: 'Lower it right to the ground and let them jump in and out with two feet.',
      school: 'Have them invent an eight-count routine with a turn, and find a way to write it down.',
    },
    intention:
      'Children build rhythm, stamina and memory for a sequence, in a game where missing is routine.',
    questions: [
      'Which jump keeps catching you, and what might fix it?',
      'How could someone learn your routine without seeing it?',
    ],
    lookFor: ['Soft landings on bent knees', 'Practising one hard move on its own'],
    tagIds: ['mtop-3.2', 'mtop-4.1', 'mtop-1.2', 'eylf-3.2'],
    hazards: [
      {
        kind: 'cords',
        note: 'The loop goes round legs only, and is shut in a drawer the moment the game ends.',
      },
      { kind: 'falls', note: 'Play on grass or carpet and go no higher than the knees.' },
    ],
    allergens: [
      {
        allergen: 'latex',
        substitute:
          'Lay two lengths of wool on the ground instead of elastic, and move them further apart for each level.',
      },
    ],
    extensions: [
      'Collect the chants that parents remember, from wherever they grew up.',
      'Trade hand-clapping games.',
    ],
  },
];
