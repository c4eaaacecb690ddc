/** What children are drawn to. */
export const INTEREST_TOPICS = {
  diggers: 'Diggers and trucks',
  vehicles: 'Cars, trains and planes',
  building: 'Building',
  minibeasts: 'Minibeasts',
  gardening: 'Gardening',
  nature: 'Sticks, stones and leaves',
  water: 'Water play',
  sand: 'Sand and mud',
  dinosaurs: 'Dinosaurs',
  animals: 'Pets and farm animals',
  wildlife: 'Birds and wildlife',
  sea: 'The sea',
  space: 'Space',
  weather: 'Weather',
  light: 'Light and colour',
  cooking: 'Cooking',
  music: 'Music and dance',
  art: 'Drawing and making',
  stories: 'Books and stories',
  pretend: 'Pretend play',
  helpers: 'People who help us',
  fantasy: 'Heroes and magic',
  ballGames: 'Ball games',
  movement: 'Climbing and running',
  numbers: 'Numbers and puzzles',
  tinkering: 'How things work',
} as const;

/** Patterns that children repeat in their play. */
export const SCHEMA_TOPICS = {
  trajectory: 'Throwing and dropping',
  transporting: 'Carrying things about',
  rotation: 'Spinning and rolling',
  enclosing: 'Making enclosures',
  enveloping: 'Wrapping and hiding',
  connecting: 'Joining things',
  positioning: 'Lining things up',
  transforming: 'Mixing and changing',
} as const;

/** What children are working on. */
export const GOAL_TOPICS = {
  settling: 'Settling in',
  turnTaking: 'Taking turns',
  feelings: 'Big feelings',
  talking: 'Talking',
  selfHelp: 'Doing it myself',
  school: 'Starting school',
  hands: 'Using hands and fingers',
  moving: 'Moving with confidence',
} as const;

/** What a plan for each goal is called at first. A title goes on the wall, so it names the play. */
export const GOAL_TITLES: Record<string, string> = {
  settling: 'A cosy start to the day',
  turnTaking: 'Games to play together',
  feelings: 'Calm and cosy play',
  talking: 'Songs, stories and chats',
  selfHelp: 'Real jobs for little hands',
  school: 'Playing schools',
  hands: 'Busy fingers',
  moving: 'On the move',
} satisfies Record<keyof typeof GOAL_TOPICS, string>;

export type TopicId = keyof typeof INTEREST_TOPICS | keyof typeof SCHEMA_TOPICS | keyof typeof GOAL_TOPICS;

export const TOPIC_NAMES: Record<string, string> = { ...INTEREST_TOPICS, ...SCHEMA_TOPICS, ...GOAL_TOPICS };
