import type { Entry } from '../entry';

export const STUDIO: Entry[] = [
  {
    id: 'comic-book-studio',
    title: 'Comic book studio',
    summary: 'We invent heroes with unlikely powers and publish their first adventures.',
    kind: 'interest',
    topicIds: ['stories', 'fantasy', 'art'],
    slotId: 'after-school',
    place: 'inside',
    minutes: 40,
    mess: 'none',
    noPreparation: true,
    seasons: [],
    materials: [
      'Paper folded into six panels',
      'Lead and coloured pencils',
      'A comic or two to borrow tricks from',
    ],
    steps: [
      'Brainstorm the most useless superpowers you can, such as turning things slightly damp.',
      'Each artist picks one and thinks of the day it would be exactly what is needed.',
      'Suggest drawing the last panel first, and writing the words before the bubble around them.',
      'Make one yourself with stick figures, and leave spelling alone unless asked.',
    ],
    variations: {
      preschool: 'They draw one big picture of their hero and dictate what goes in the speech bubble.',
      school: 'Point out close-ups, speed lines and silent panels for them to try.',
    },
    intention:
      'Children tell a story through pictures and words together, with none of the pressure of schoolwork.',
    questions: [
      'What happens in the gap between these two panels?',
      'How can you show that she is worried without writing it?',
    ],
    lookFor: [
      'A character who stays recognisable from frame to frame',
      'A reluctant writer adding words by choice',
    ],
    tagIds: ['mtop-5.2', 'mtop-5.3', 'mtop-4.1', 'eylf-5.3'],
    hazards: [],
    allergens: [],
    extensions: [
      'Have two artists write an issue in which their heroes meet.',
      'Keep the finished comics on the shelf with the bought books.',
    ],
  },
  {
    id: 'stop-motion-movie',
    title: 'Toys on the move',
    summary: 'One photo at a time, we make a short film in which the toys come alive.',
    kind: 'interest',
    topicIds: ['pretend', 'stories', 'tinkering', 'dinosaurs'],
    slotId: 'after-school',
    place: 'inside',
    minutes: 45,
    mess: 'none',
    noPreparation: true,
    seasons: [],
    materials: [
      'The phone or tablet that your service has approved',
      'Books to wedge it still',
      'Toy dinosaurs, animals or cars',
      'A towel for the backdrop',
    ],
    steps: [
      'Agree on a plot that fits into one sentence.',
      'Share out the roles of animator and camera operator, swapping every twenty shots.',
      'Move the toy a finger’s width, get hands out of the way, and take the picture.',
      'Swipe quickly through the photos to see it move, then perform the voices live for the premiere.',
    ],
    variations: {
      preschool: 'They can press the shutter each time the animator calls “clear”.',
      school: 'Let them work out how to make a toy vanish, fly or speed up.',
    },
    intention:
      'Children use a screen to make something together and learn how moving pictures trick the eye.',
    questions: [
      'Why does that part look jumpy?',
      'What else have you watched that might have been faked like this?',
    ],
    lookFor: ['Reviewing and deciding to reshoot', 'How creative disagreements get settled'],
    tagIds: ['mtop-5.3', 'mtop-4.4', 'mtop-4.1', 'eylf-5.5'],
    hazards: [
      {
        kind: 'other',
        note: 'Keep children out of the frame, and lock the device to its camera so that records and the internet stay closed.',
      },
    ],
    allergens: [],
    extensions: [
      'Design a poster and tickets for a screening.',
      'Draw a flip book on the corner of an old notepad.',
    ],
  },
  {
    id: 'finger-knitting',
    title: 'Finger knitting',
    summary: 'With only wool and fingers, we knit long, colourful ropes while we chat.',
    kind: 'interest',
    topicIds: ['art', 'hands', 'connecting', 'feelings'],
    slotId: 'after-school',
    place: 'inside',
    minutes: 30,
    mess: 'none',
    noPreparation: true,
    seasons: ['winter', 'autumn'],
    materials: ['Thick wool', 'A pencil for parking the stitches during a break'],
    steps: [
      'Hold the tail under a thumb and weave in and out of four fingers and back, until each has two strands across it.',
      'Lift every lower strand over the upper one and off the fingertip.',
      'Weave another row and repeat, tugging the tail now and then.',
      'Knit beside them, and let the talk go where it likes.',
      'To finish, thread the end through all four loops and pull.',
    ],
    variations: {
      school: 'Start beginners on two fingers, and ask anyone who has the knack to teach the next person.',
    },
    intention:
      'Children get through the awkward stage of a new skill and find the calm of repetitive handwork.',
    questions: [
      'What do you say to yourself to remember the order?',
      'Who do you know who makes things by hand?',
    ],
    lookFor: [
      'The point where their hands carry on without their eyes',
      'News from the day that comes out sideways',
    ],
    tagIds: ['mtop-3.1', 'mtop-4.1', 'mtop-3.2', 'eylf-3.2'],
    hazards: [
      {
        kind: 'cords',
        note: 'Long strands can strangle a baby and tight loops can numb a finger, so keep the work loose and off the floor.',
      },
    ],
    allergens: [],
    extensions: [
      'Join everyone’s lengths and see if they reach the letterbox.',
      'Invite a relative who knits or crochets to afternoon tea.',
    ],
  },
  {
    id: 'shadow-theatre',
    title: 'Shadow theatre',
    summary: 'As the afternoon darkens, the big kids put on a shadow show for the little ones.',
    kind: 'interest',
    topicIds: ['light', 'stories', 'pretend', 'sea'],
    slotId: 'after-school',
    place: 'inside',
    minutes: 45,
    mess: 'some',
    noPreparation: true,
    seasons: ['winter'],
    materials: [
      'A white sheet draped over the side of a table',
      'A bright torch',
      'Card, scissors and sticky tape',
      'Wooden spoons for handles',
    ],
    steps: [
      'Stand the torch behind the sheet and let everyone fool about with hand shapes.',
      'Choose a setting with good outlines, such as the deep sea, and cut out a cast.',
      'Rehearse once, with someone out the front reporting what can be seen.',
      'Seat the audience and dim the lights.',
    ],
    variations: {
      baby: 'They watch from your lap, and can go round afterwards to find whose voice that was.',
      toddler: 'Give them a line to shout whenever the shark appears.',
      preschool: 'They can work one puppet, entering on a cue from an older child.',
      school:
        'Ask for a special effect, like a creature that grows, and a plot that will not frighten the youngest.',
    },
    intention: 'Children experiment with light and shape a performance around what their audience enjoys.',
    questions: [
      'How will we know who that is from the outline alone?',
      'Which part did the little ones love, and how could you tell?',
    ],
    lookFor: [
      'Moving a puppet to sharpen or enlarge its shadow',
      'Changing the show in response to a laugh or a worried face',
    ],
    tagIds: ['mtop-5.3', 'mtop-1.4', 'mtop-4.2', 'eylf-5.2', 'eylf-5.3'],
    hazards: [
      {
        kind: 'other',
        note: 'Choose a cool LED torch with no button batteries, and not a lamp with a lead.',
      },
      { kind: 'sharp', note: 'Collect the scissors before the room goes dark.' },
    ],
    allergens: [],
    extensions: [
      'Trace each other’s profiles and have families guess who is who.',
      'Add a live soundtrack from the kitchen drawers.',
    ],
  },
];
