import type { When } from './ids';
import type { ChildKey, PictureName } from '../pictureList';

export type Sighting = {
  child: ChildKey;
  when: When;
  setting: string;
  narrative: string;
  tagIds: string[];
  pictures?: PictureName[];
  /** The key of the child's interest or goal that it shows. */
  shows?: string;
  /** The library experience, planned for that day, during which it happened. */
  during?: string;
  draft?: true;
};

export const OBSERVATIONS = {
  tower: {
    child: 'mia',
    when: [3, 1],
    setting: 'Lounge room',
    pictures: ['tower'],
    shows: 'towers',
    tagIds: ['eylf-4.1', 'eylf-4.2', 'eylf-1.2'],
    narrative:
      'Mia’s tower fell three times before morning tea. After the third crash she sat back, looked at the pile and sorted the blocks by size. “The fat ones have to go at the bottom,” she said. The fourth tower went past her head, and she held her breath to put the roof on.',
  },
  basket: {
    child: 'noah',
    when: [3, 1],
    setting: 'On the rug',
    pictures: ['basket'],
    tagIds: ['eylf-4.4', 'eylf-3.2'],
    narrative:
      'Noah stayed with the treasure basket for a quarter of an hour. He chose the big wooden ring, mouthed it, passed it from hand to hand and then held it up and found my face through the middle. He laughed and did it again.',
  },
  spill: {
    child: 'isla',
    when: [3, 2],
    setting: 'Lunch table',
    shows: 'pouring',
    tagIds: ['eylf-1.2', 'eylf-3.2'],
    narrative:
      '“Isla do it.” She took the big jug in both hands and kept pouring well after the cup was full, watching the water spread across the table. She fetched the cloth herself and then asked for another go.',
  },
  snail: {
    child: 'arjun',
    when: [3, 3],
    setting: 'Veggie patch',
    pictures: ['magnifier', 'snail'],
    shows: 'snails',
    tagIds: ['eylf-2.4', 'eylf-4.1', 'eylf-5.1'],
    narrative:
      'After the rain Arjun found a snail under the silverbeet. He fetched the magnifying glass and waited, very still, until it came out again. “His eyes are on sticks!” He wanted to know where its legs were, and asked everyone to walk the long way round so it would be safe.',
  },
  goal: {
    child: 'jack',
    when: [3, 4],
    setting: 'Back lawn',
    pictures: ['football'],
    shows: 'football',
    tagIds: ['mtop-3.2', 'mtop-3.1'],
    narrative:
      'Jack set himself twenty shots at the football goal with his left foot. When Max beat his score he kicked the fence and went behind the shed. He came back on his own a few minutes later and said, “Best of three?”',
  },
  rainbow: {
    child: 'isla',
    when: [3, 5],
    setting: 'Easel',
    pictures: ['painting'],
    shows: 'painting',
    tagIds: ['eylf-5.3', 'eylf-3.2'],
    narrative:
      'Isla painted with her whole arm, saying “up and over” with every stroke. She used one brush for each pot and named red and yellow. When she had finished she pressed a fingertip into the corner: “That’s Jack.”',
  },
  wave: {
    child: 'noah',
    when: [2, 1],
    setting: 'Front door',
    shows: 'settling',
    during: 'people-we-love',
    tagIds: ['eylf-1.1'],
    narrative:
      'Noah cried when his mum left, then leaned towards the shelf where his family photo lives. We looked at it together. He patted her face, put his head on my shoulder and was ready for the floor within five minutes.',
  },
  bridge: {
    child: 'mia',
    when: [2, 2],
    setting: 'Lounge room',
    pictures: ['bridge'],
    shows: 'towers',
    during: 'bridge-for-teddy',
    tagIds: ['eylf-4.2', 'eylf-4.3', 'eylf-5.4'],
    narrative:
      'Teddy kept sliding into the river. Mia counted the blocks at each end of the bridge, found two on one side and three on the other, and asked Arjun for “one more, to make it fair”. They both cheered when Teddy stayed put.',
  },
  birds: {
    child: 'ruby',
    when: [2, 2],
    setting: 'Under the gum tree',
    pictures: ['birds'],
    shows: 'birds',
    tagIds: ['mtop-2.4', 'mtop-4.2'],
    narrative:
      'Ruby spotted a blue fairy-wren and started a tally of the birds that visit. She thought the brown ones were a different kind until she checked the field guide. She wants to know if more will come if we put out water.',
  },
  trail: {
    child: 'arjun',
    when: [2, 3],
    setting: 'Back verandah',
    shows: 'snails',
    during: 'snail-trails',
    tagIds: ['eylf-4.2', 'eylf-1.4'],
    narrative:
      'Arjun predicted that the snail would choose cucumber over lettuce, and it did. He traced the silver trail with a finger held just above the paper. When Isla reached for the magnifying glass he said, “After me,” and then really did hand it over.',
  },
  dinosaur: {
    child: 'max',
    when: [2, 4],
    setting: 'Playroom',
    pictures: ['dinosaur'],
    shows: 'dinosaurs',
    tagIds: ['mtop-5.1', 'mtop-1.3'],
    narrative:
      'Max, who usually lets Ruby answer for him, brought his dinosaur from home and told all of us why it needed such a long neck. He took three questions. He thinks a real one would not fit in our yard and would like to check.',
  },
  cake: {
    child: 'isla',
    when: [2, 5],
    setting: 'Mud kitchen',
    pictures: ['mudKitchen'],
    shows: 'water',
    during: 'mud-kitchen',
    tagIds: ['eylf-1.4', 'eylf-4.4'],
    narrative:
      'Isla carried water from the tap one cup at a time for Mia’s mud cake. She slowed her steps when the cup was full. She copied Mia’s stirring, added a daisy and sang most of Happy Birthday.',
  },
  pouring: {
    child: 'isla',
    when: [1, 1],
    setting: 'Back lawn',
    pictures: ['pouring'],
    shows: 'pouring',
    during: 'garden-tea-party',
    tagIds: ['eylf-1.2', 'eylf-3.2', 'eylf-4.3'],
    narrative:
      'With the little blue jug, Isla poured until the water was near the top, whispered “stop” to herself and tipped the jug back. She filled a cup for Mia and one for me, and looked up with an enormous grin.',
  },
  drum: {
    child: 'noah',
    when: [1, 2],
    setting: 'Kitchen floor',
    pictures: ['music'],
    shows: 'sounds',
    tagIds: ['eylf-5.1', 'eylf-4.2'],
    narrative:
      'Noah hit the saucepan with a wooden spoon and froze at the sound. He tried the rug, then went back to his drum. When I tapped twice he waited for me to finish and banged back. We kept the conversation going for six turns.',
  },
  digger: {
    child: 'arjun',
    when: [1, 3],
    setting: 'Sandpit',
    pictures: ['digger'],
    shows: 'diggers',
    tagIds: ['eylf-4.3', 'eylf-5.1'],
    narrative:
      'Arjun passed the roadworks on his way here and went straight to the digger. He dug a trench “for the pipes”, beeping whenever he reversed, and told me that its proper name is excavator.',
  },
  coach: {
    child: 'jack',
    when: [1, 2],
    setting: 'Back lawn',
    shows: 'feelings',
    during: 'coach-for-a-day',
    tagIds: ['mtop-1.4', 'mtop-2.3'],
    narrative:
      'As coach, Jack moved the cones closer for the little ones without being asked. His team lost the last game. He took a long breath, shook everyone’s hand and told Max that his passing had improved.',
  },
  comic: {
    child: 'ruby',
    when: [1, 4],
    setting: 'Dining table',
    pictures: ['comic'],
    shows: 'comics',
    during: 'comic-book-studio',
    tagIds: ['mtop-5.3', 'mtop-1.4'],
    narrative:
      'Ruby drew three pages of Super Snail as a present for Arjun. She took the words out of her first version “because he can’t read yet, so the pictures have to do it”, then tested it on Max to see if the story still made sense.',
  },
  bubbles: {
    child: 'mia',
    when: [1, 4],
    setting: 'Back lawn',
    pictures: ['bubbles'],
    draft: true,
    tagIds: [],
    narrative: '“Slow breath makes the big ones.”',
  },
  reading: {
    child: 'mia',
    when: [1, 5],
    setting: 'Story corner',
    pictures: ['story'],
    shows: 'stories',
    tagIds: ['eylf-5.2', 'eylf-1.4'],
    narrative:
      'Mia told Isla the whole snail story from the pictures, running a finger under the words and stopping to ask, “What do you think happens next?” Afterwards she asked me whether big school has a book corner too.',
  },
  peekaboo: {
    child: 'noah',
    when: [0, 1],
    setting: 'On the rug',
    shows: 'peekaboo',
    tagIds: ['eylf-1.1', 'eylf-5.1'],
    narrative:
      'Noah started peekaboo himself today. He pulled the tea towel over his head, waited until I asked where he was, and whipped it off with a squeal.',
  },
  sign: {
    child: 'mia',
    when: [0, 2],
    setting: 'Lounge room',
    shows: 'school',
    tagIds: ['eylf-5.4', 'eylf-1.3'],
    narrative:
      'Mia wanted her building left up overnight, so she made a sign. She wrote her name from memory, asked how to write STOP and drew a hand “for the people who can’t read”.',
  },
} satisfies Record<string, Sighting>;

export type ObservationKey = keyof typeof OBSERVATIONS;
