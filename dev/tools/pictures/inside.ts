import range from 'lodash/range';

import { child } from './figures';
import {
  block,
  BRIGHTS,
  BUNTING,
  cup,
  POT_PLANT,
  room,
  rug,
  SNAIL,
  SPOON,
  table,
  TEDDY,
  WINDOW,
} from './props';
import { at, box, dot, line, oval, PAINT, shadow, shape, type Art } from './shapes';

const { ink, white, red, pink, yellow, orange, green, teal, blue, violet, wood, bark, steel, water } = PAINT;

function note(colour: string): Art {
  return [oval(0, 0, 6, 4.5, colour), line('M5 0V-22Q8-15 14-14', colour, 2.5)];
}

function panel(art: Art): Art {
  return [box(-32, 0, 64, 72, white), box(-26, 8, 52, 56, '#FFF1C9'), art, box(-3, -7, 6, 13, red, 2)];
}

export const INSIDE = {
  tower: [
    room('#E9E2FB', 290),
    at(24, 50, WINDOW),
    rug(150, 346, 142, '#9ED8D2'),
    [...BRIGHTS, teal].map((colour, n) => block(204 + ((n * 7) % 9) - 4, 350 - n * 26, 76 - n * 6, colour)),
    shape('M184 142H224L204 112Z', red),
    at(112, 232, child('mia', { right: [48, -8], gaze: [3, -2], tilt: -6, laughing: true }), 1.35),
    block(44, 376, 30, yellow),
    block(262, 382, 40, blue),
  ],
  bridge: [
    room('#FFEBD2', 205),
    at(112, 22, BUNTING),
    shape('M180 206C150 240 200 260 140 300H250C280 262 215 240 225 206Z', water),
    line('M185 272q8-5 16 0t16 0M180 288q8-5 16 0t16 0', white),
    [blue, yellow, red].map((colour, n) => [
      block(146, 256 - n * 26, 32, colour),
      block(254, 256 - n * 26, 32, colour),
    ]),
    box(122, 169, 156, 9, bark),
    at(200, 169, TEDDY, 1.2),
    at(66, 160, child('mia', { right: [44, 6], gaze: [3, 0], laughing: true }), 1.2),
    at(336, 168, child('arjun', { left: [-36, -16], right: [36, -16], gaze: [-3, 0], laughing: true }), 1.12),
  ],
  painting: [
    room('#DDF2EE', 296),
    at(20, 30, BUNTING, 1.48),
    shadow(204, 360, 70),
    line('M196 120L156 358M212 120L252 358', bark, 7),
    box(138, 140, 132, 142, wood, 5),
    box(146, 148, 116, 124, white),
    [red, yellow, teal, violet].map((colour, n) =>
      line(
        `M${162 + n * 9} 238C${162 + n * 9} ${168 + n * 13} ${246 - n * 9} ${166 + n * 13} ${246 - n * 9} 240`,
        colour,
        7,
      ),
    ),
    [dot(244, 166, 8, yellow), dot(172, 256, 4, blue), dot(226, 258, 5, pink)],
    box(132, 278, 144, 9, bark),
    line('M128 256L158 240', ink, 3),
    at(78, 252, child('isla', { right: [41, 2], gaze: [4, -1], tilt: 4 }), 1.3),
    [red, teal, violet].map((colour, n) => at(160 + n * 40, 386, cup(colour))),
  ],
  story: [
    room('#FFE6DE', 200),
    at(158, 26, WINDOW, 0.9),
    box(14, 84, 104, 122, wood, 5),
    [92, 148].map((y) => [
      box(21, y, 90, 50, bark),
      BRIGHTS.map((colour, n) =>
        box(24 + n * 12, y + 8 + ((n * y) % 11), 11, 42 - ((n * y) % 11), colour, 1),
      ),
    ]),
    at(358, 212, POT_PLANT, 1.4),
    rug(205, 252, 172, '#C9BBF5'),
    at(
      268,
      192,
      child('isla', { legs: 'sitting', left: [-42, 20], gaze: [-4, 1], tilt: -8, laughing: true }),
      1.1,
    ),
    at(164, 184, child('mia', { legs: 'sitting', left: [-33, 32], right: [33, 32], gaze: [0, 3] }), 1.25),
    shape('M126 200Q148 196 164 206Q180 196 202 200V210H126Z', white),
    shape('M123 204L164 211L205 204V244L164 251L123 244Z', teal),
    line('M164 212V250', '#2B8C87'),
    at(185, 238, SNAIL, 0.36),
    at(78, 264, TEDDY, 1.1, -6),
  ],
  music: [
    room('#E3ECFF', 200),
    rug(150, 252, 138, pink),
    at(84, 150, SPOON, 1.2, -24),
    at(
      140,
      160,
      child('noah', { legs: 'sitting', left: [-38, -6], right: [36, 28], tilt: 6, laughing: true }),
      1.5,
    ),
    shadow(204, 276, 44),
    line('M240 262H280', ink, 7),
    box(166, 226, 76, 48, steel, 9),
    box(161, 268, 86, 7, '#93A0B3'),
    line('M177 238V258', white, 3),
    [
      at(222, 120, note(violet), 1.4, 10),
      at(256, 170, note(red), 1.1, -8),
      at(192, 62, note(orange), 1.1),
      at(44, 78, note(teal), 1.2, -14),
    ],
  ],
  basket: [
    room('#FFF0CC', 196),
    at(192, 34, WINDOW, 0.95),
    rug(150, 250, 140, '#B8DDF5'),
    at(104, 162, child('noah', { legs: 'sitting', right: [38, 2], gaze: [3, 0], tilt: 5 }), 1.5),
    line('M166 160a13 13 0 1 1 1 0', bark, 5),
    [at(244, 218, SPOON, 1.1, 22), dot(200, 220, 15, red), dot(226, 220, 12, yellow)],
    shadow(222, 272, 46),
    shape('M174 226H270L260 266Q258 272 250 272H194Q186 272 184 266Z', wood),
    range(3).map((row) =>
      range(6).map((n) => line(`M${187 + n * 12 + (row % 2) * 4} ${241 + row * 11}h6`, bark)),
    ),
    box(170, 222, 104, 10, bark, 5),
    shape('M244 220Q276 210 280 254L262 248Q262 230 244 220Z', violet),
  ],
  dinosaur: [
    room('#E2F3DA', 204),
    at(62, 18, BUNTING),
    at(76, 152, child('max', { left: [-34, -10], right: [42, 14], gaze: [4, 0], laughing: true }), 1.3),
    shadow(218, 266, 58),
    range(5).map((n) => at(218, 232, shape('M-9-30L0-48L9-30Z', orange), 1, n * 24 - 30)),
    line('M198 240V259M234 240V259', violet, 16),
    line('M196 222Q176 200 178 146', violet, 22),
    shape('M240 208Q268 232 290 200Q288 250 236 248Z', violet),
    [
      oval(216, 224, 42, 28, violet),
      oval(168, 140, 22, 15, violet),
      dot(168, 135, 2.4, ink),
      line('M152 144Q158 149 166 146', ink, 1.5),
    ],
    [dot(210, 214, 5, pink), dot(228, 222, 4, pink), dot(212, 231, 3, pink)],
  ],
  comic: [
    room('#DFF0FA', 226),
    line('M150 34Q270 48 400 32', bark, 1.2),
    at(200, 40, panel(at(0, 56, SNAIL, 0.5)), 1, 3),
    at(276, 43, panel(shape('M4 14L-14 40H-2L-6 58L14 31H2Z', orange)), 1, -2),
    at(352, 39, panel([shape('M8 32L-24 20L-20 44Z', red), at(2, 50, SNAIL, 0.45, -22)]), 1, -5),
    at(104, 150, child('ruby', { right: [44, 26], left: [-22, 36], gaze: [3, 2], tilt: 6 }), 1.45),
    at(30, 208, table(290, 78)),
    box(140, 203, 84, 5, white, 1),
    line('M162 172L176 202', red, 4),
    [blue, green, yellow].map((colour, n) => line(`M272 196L${262 + n * 10} 164`, colour, 4)),
    at(272, 208, cup(teal), 1.25),
    at(362, 262, POT_PLANT, 1.15),
  ],
} satisfies Record<string, Art>;
