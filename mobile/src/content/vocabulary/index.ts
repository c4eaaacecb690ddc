import once from 'lodash/once';

import { createReader, type Mention } from '../../domain/ideas/reader';
import { TOPIC_NAMES } from '../topicNames';
import { INTEREST_WORDS } from './interests';
import { GOAL_WORDS, OUTCOME_WORDS, SCHEMA_WORDS } from './learning';

const DECOYS = `water bottle, drink of water, drink water, sip of water, glass of water, car seat, car park, asleep in the car,
  in the garden, into the garden, back garden, front garden,
  school bus, off the bus, build confidence, build on, build up, build relationship, build friendship, build trust,
  build skills, build vocabulary, build strength, draw attention, drop off, drop him off, a drop of,
  spill drop, personal space, quiet space, play space, more space, own space to, space to, space for, make space,
  need space, run out, run late, nose running, running nose, glue stick, carrot stick, stick to, stick with, stick it,
  rock … to sleep, rock baby, rock doll, rock back, ice cream, ice block, ice pack, fairy bread, hot dog, fish fingers,
  fish and chips, chicken sandwich, chicken nugget, chicken pox, eat … chicken, tummy bug, sausage roll, bread roll,
  toilet roll, roll eyes, a number of, sort of, sort out, all sorts, carry on, carried away, loads of, throw up,
  throw tantrum, chuck tanty, piece of cake, was raining, chicken … for lunch, fish … for lunch, eat … fish,
  eat … cake, eat … soup, talk to, talk about, light up, had a ball, cotton ball, fair bit, fair while, mix up,
  after the rain, treasure basket, run finger, eat like horse, cheeky monkey, bit of monkey, little monkey, busy bee,
  read room, doctor said, doctor appointment, to the doctor, come by bus, arrive by bus, in the car on, out of the car,
  under tree, light blue, light green, light sleep, kick off, kick fence, kick and scream, skip sleep, skip nap,
  jump in to help, hop in car, hop into bed, stay in shape, bowl of soup, no worries, let it crawl, catch cold,
  catch up, line up for, line up to, wrap up for, wrap for lunch, key word, fill up on, twist ankle, stamp foot,
  draw … through, draw … tight`;

const GIVEN_NAMES = `Rose, Daisy, Lily, Poppy, Jasmine, Rosemary, Basil, Blossom, River, Ocean, Rain, Storm, Wren,
  Joey, Maggie, Kitty, Bunny, Jet, Dino, Prince`;

// Built on first use, to keep it out of the app's start.
const reader = once(() =>
  createReader({
    words: { interest: INTEREST_WORDS, schema: SCHEMA_WORDS, goal: GOAL_WORDS, outcome: OUTCOME_WORDS },
    topicNames: TOPIC_NAMES,
    decoys: DECOYS,
    givenNames: GIVEN_NAMES,
  }),
);

/** The topics and outcomes in a text. The word lists are model-labelled. */
export function mentionsIn(text: string, names?: readonly string[]): Mention[] {
  return reader()(text, names);
}
