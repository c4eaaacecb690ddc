import type { GOAL_TOPICS, SCHEMA_TOPICS } from '../topicNames';

export const SCHEMA_WORDS: Record<keyof typeof SCHEMA_TOPICS, string> = {
  trajectory: `trajectory, throw/chuck/toss/fling/flung/hurl/launch, drop/watch … fall,
    knock … down/knock … over/push … off table`,
  transporting: `transporting, carry/cart/lug/haul/from one … to another/from one … to other/from room to room/back and forth with,
    wheelbarrow/trolley/wagon/push pram, load/unload/deliver,
    fill and empty/fill and dump/fill and tip/fill … bag/fill … basket/fill pockets/fill … bucket/fill up/tip … out/scoop`,
  rotation: `rotation, spin/twirl/whirl/twist/round and round/around and around/in circles, roll,
    wheel`,
  enclosing: `enclosing/enclosure, fence around/build fence/make fence/fence in/wall around/
    border around/pen for/cage for, climb into … box/climb into … basket/sit in … box/sit in … basket/sit inside/
    squeeze into, post … into/post … through/posting`,
  enveloping: `enveloping, wrap/swaddle/cover … up/cover self/cover … with/tuck … in,
    hide/hidden/hide and seek/under blanket/bury/over head, peekaboo/peek a boo/peepo`,
  connecting: `connecting, join … together/join … up/join track/join carriages/link/
    clip … together/click … together/hook … together/tape … together/stick … together, tie/knot/sticky tape, thread`,
  positioning: `positioning, line … up/in … line/in … row/
    end to end/side by side, arrange/in order/by size/by colour/biggest to smallest/smallest to biggest`,
  transforming: `transforming/mixing and changing, mix/stir/mixture, melt/dissolve/change colour,
    squish/squash/squelch/mash/smear/smoosh`,
};

export const GOAL_WORDS: Record<keyof typeof GOAL_TOPICS, string> = {
  settling: `settling in/settle/unsettled/separation/separate from/drop off/dropoff/say goodbye/wave goodbye/goodbyes/
    cling/clingy/miss mum/miss dad/miss mummy/miss daddy/mum left/dad left/mummy left/daddy left/mum went/dad went/
    ask for mum/ask for dad/cry for mum/cry for dad/homesick/comforter/comfort toy/blankie/feel secure/
    sense of belonging/attachment/new to care`,
  turnTaking: `taking turns/turn taking/take it in turns/wait turn/wait for turn/have turn/had turn/your turn/
    ask for turn/share/snatch/grab … off/grab … from/fight over/fought over/social skills/play with others/
    play with other children/make friends/friendship/cooperate/joining in/join in play/learn to wait/patience/
    gentle hands/being gentle`,
  feelings: `big feelings/feelings/emotion/self regulation/regulate/tantrum/tanty/
    throw tantrum/chuck tanty/meltdown/frustrated/angry/anger/teary/lash out/storm off/crack it/
    calm down/calm self/calmed/deep breath/long breath/overwhelmed/upset/biting/bit him/hit … friend/hit … other/hit out/
    stop hitting/push him over/push over/cope with/resilience/self esteem/self confidence/anxiety/worries`,
  talking: `talking/speech/speak/language/vocabulary/new word/first word/two word/three word/use words/more words/
    sentence/babble/words together/copy sound/key word sign/sign more/communicate/conversation/pronounce/stutter/
    talk to other/talk to friends/follow … instructions/follow … directions/listening skills/answer questions`,
  selfHelp: `self help/self care/independence/by self/did it self/do it self/me do it, pour/jug/open cup/drink from cup,
    dress self/get dressed/dressing/put on shoes/put shoes on/shoes on/put on hat/put on socks/put on jumper/
    put on jacket/take off shoes/zip/do up buttons/shoelace,
    feed self/self feeding/use spoon/use fork/cutlery/serve self/serve fruit/spread … bread/spread … toast/
    peel mandarin/peel banana, toilet/toilet training/potty/loo/undies/pants up/do wee, wash hands/handwashing/hand washing/
    blow nose/wipe nose, packing away/tidy up`,
  school: `starting school/big school/school readiness/ready for school/transition to school/start prep/start kindy/
    start kinder/start preschool/ready for kindy/ready for prep/kindy next year/going to kindy/going to kinder/
    school next year/orientation/school uniform/school visit/kindy visit,
    write name/name writing/letters in name/letters of name/recognise name/letters/alphabet/abc/phonics/learn to write,
    lunchbox/lunch box`,
  hands: `fine motor/hand eye/pencil grip/hold pencil/hand strength, pincer/grasp/grip/reach for/hand to hand,
    scissors/snip/cutting, thread/bead, tongs/tweezers/peg`,
  moving: `gross motor/coordination/core strength, crawl/tummy time/roll over/sit up/sit unsupported/bum shuffle/
    pull self up/pull up to stand/pull to stand/cruise/first … steps/learn to walk/start … walk/walk unaided/
    walk independently/stand alone/stand unaided/take … steps/toddle,
    balance, hop/jump, catch ball/catching`,
};

/** Keyed by EYLF tag. A school child gets the matching MTOP tag. */
export const OUTCOME_WORDS: Record<string, string> = {
  'eylf-1.1': `settle, wave goodbye, cuddle, snuggle, for comfort, on lap, reach for me, come to me, ask for help,
    smile at me, hold my hand, on my shoulder, arms up, blankie, reassurance`,
  'eylf-1.2': `by self, independently, did it self, choose, decide, have a go, had a go, try again,
    feed self, dress self, serve self, without help, pour, put on shoes, confidently, for first time, insist, me do it`,
  'eylf-1.3': `proud, proudly, beam, I did it, look at me, home language, about family, family photo, show everyone`,
  'eylf-1.4': `comforted, gently, gentle, kindly, kindness, hug, help friend, help baby, help younger, offer,
    pat … back, make room, say sorry, cheer … on, check on, take turns, share, invite, look after`,
  'eylf-2.1': `pack away, pack up, tidy, set table, join in, work together, team, teamwork, help me, neighbour,
    excursion, playgroup, community`,
  'eylf-2.2': `culture, another language, different language, diwali, eid, ramadan, lunar new year, naidoc,
    harmony day, hanukkah, same and different, acknowledgement of country`,
  'eylf-2.3':
    'fair, not fair, unfair, fairness, rules, one each, equal, everyone gets, wait turn, wait for turn',
  'eylf-2.4': `recycle, compost, worm farm, watering, plant, seedling, litter, pick up rubbish, habitat, feed chooks,
    collect eggs, save water, living thing, put it back, snail, slater, worm, caterpillar, veggie patch`,
  'eylf-3.1': `calm down, calm self, calmed, deep breath, feelings, felt sad, felt angry, felt happy, laugh, giggle, joke`,
  'eylf-3.2': `climb, balance, jump, hop, kick, crawl, pedal, ride, throw, catch, dance, first steps, pull self up,
    pincer, grasp, grip, scissors, snip, thread, pour, fine motor, gross motor, cartwheel, skip, first … steps, stack, tongs, peel, scoot`,
  'eylf-3.3': `wash hands, sunscreen, put on hat, healthy, brush teeth, toilet, potty, new food, road safety,
    look both ways, need rest, helmet`,
  'eylf-4.1': `curious, curiosity, fascinated, wonder, keep trying, keep going, persist, persevere, concentrate,
    absorbed, engrossed, focused, again and again, over and over, try again, start again, watch, ask why, explore,
    intently, for ages, spend ages, keep going back, determined, one at a time, rebuilt, didnt give up, never give up`,
  'eylf-4.2': `work … out, figure … out, solve, problem solving, experiment, test, predict,
    investigate, compare, discover, measure, magnifying glass, another way, different way, what would happen, puzzle,
    wider base, notice, trial and error, what happens, how … works, estimate, examine, inspect`,
  'eylf-4.3':
    'remember, recall, like at home, like we did, same way, just like, copy, imitate, had learnt, had seen',
  'eylf-4.4': `loose parts, natural material, look it up, show … how,
    teach, collect, gather`,
  'eylf-5.1': `tell me, tell us, explain, describe, chat, conversation, babble, new word, first word, point at, point to,
    key word sign, listen, talk about, ask me, sentence, tell … about, announce, reply, answer, discuss`,
  'eylf-5.2': 'book, story, read, rhyme, sing, song, turn page, retell, comic',
  'eylf-5.3':
    'draw, paint, pretend, role play, dress up, act out, collage, clay, make up, design, dance, perform',
  'eylf-5.4':
    'count, number, letters, write, pattern, sort, shapes, alphabet, symbol, tally, recognise name, bigger than, taller than',
  'eylf-5.5': 'ipad, tablet, camera, take photo, computer, laptop, video, stop motion, coding',
};
