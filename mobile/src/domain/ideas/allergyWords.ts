import { listed } from './phrases';
import type { Allergen } from '../records/allergens';

/** The words for one thing that a child may have to avoid. Model-labelled. */
type AllergyWords = {
  /** These count in a health note and in a plan. */
  named?: string;
  /** These count only in a health note, as "coeliac" does. */
  called?: string;
  /** These count only in a plan: things that often hold it. */
  hiddenIn?: string;
  /** A note may well mention it in passing, so there it counts only beside a warning. */
  everyday?: true;
};

const BAKED = `bake, batter, pikelet, pancake, crepe, waffle, cake, cupcake, cheesecake, muffin, lamington, brownie,
  doughnut, donut, biscuit, bikkie, bickie, biccie, cookie, gingerbread, shortbread, scone, pastry, bun, fritter`;
const BREAD = 'bread, toast, toastie, sandwich, sanga';
const MIXED_NUTS =
  'birdseed, bird seed, bird feeder, muesli, granola, trail mix, scroggin, bliss ball, chocolate';

const LISTED: Record<Allergen, AllergyWords> = {
  egg: {
    named: 'egg, eggshell, yolk, mayonnaise, mayo, aioli, meringue, pavlova, quiche, frittata, omelette',
    called: 'vegan',
    hiddenIn: `${BAKED}, custard, french toast, fried rice, royal icing, fresh pasta, tempera`,
  },
  dairy: {
    named: `dairy, milk, milkshake, cheese, cheddar, feta, ricotta, paneer, yoghurt, yogurt, butter, buttermilk,
      ghee, cream, icecream, custard`,
    called: 'lactose, casein, whey, CMPA, CMPI, DF, vegan, soy milk, oat milk, almond milk, rice milk',
    hiddenIn: `${BAKED}, chocolate, easter egg, Milo, pizza, smoothie, babycino, margarine, icing, fairy bread, pesto,
      tzatziki`,
  },
  peanut: { named: 'peanut, peanut butter, groundnut, nut, satay', called: 'legume', hiddenIn: MIXED_NUTS },
  treeNut: {
    named: `treenut, tree nut, nut, almond, almond milk, cashew, walnut, hazelnut, macadamia, pecan, pistachio,
      pine nut, brazil nut, chestnut, pesto, marzipan, Nutella`,
    hiddenIn: `${MIXED_NUTS}, acorn, nutshell, baklava`,
  },
  wheat: {
    named: `wheat, gluten, flour, dough, playdough, playdoh, playdo, play doh, pasta, spaghetti, macaroni, penne,
      noodle, couscous, semolina, ${BREAD}, cracker, cereal, Weetbix, Weet-Bix, oat, oatmeal, porridge, barley, rye,
      spelt`,
    called: 'coeliac, celiac, ceoliac, GF',
    hiddenIn: `${BAKED}, oat milk, fairy bread, french toast, fresh pasta, breadcrumb, damper, pizza, roti, chapati,
      naan, pita, tortilla, pretzel, dumpling, sausage roll, Vegemite, Cheerios, Froot Loops, fruit loops, muesli, Milo,
      cornflour, oobleck, goop, papier mache, paper mache, birdseed, bird seed`,
  },
  soy: { named: 'soy, soya, soy milk, soybean, tofu, edamame, miso', hiddenIn: `${BREAD}, margarine, sushi` },
  sesame: {
    named: 'sesame, tahini, hummus, hommus, halva',
    hiddenIn: `${BREAD}, birdseed, bird seed, sushi`,
  },
  fish: {
    named: 'fish, seafood, sea food, tuna, salmon, sardine, anchovy, barramundi, cod',
    hiddenIn: 'sushi, Worcestershire',
  },
  shellfish: {
    named: `shellfish, shell fish, seafood, sea food, prawn, shrimp, crab, lobster, crayfish, yabby, oyster, mussel, scallop,
      squid, calamari`,
    called: 'crustacean, mollusc',
    hiddenIn: 'shell, seashell, cuttlebone',
  },
  lupin: { named: 'lupin', hiddenIn: BREAD },
  latex: {
    named: 'latex, balloon, rubber, elastic, loom band, bandaid, band aid',
    hiddenIn: 'eraser, tennis ball, bouncy ball, gumboot, bandage, disposable glove, masking tape',
  },
};

const FRUIT = `apple, pear, banana, mango, pineapple, grape, lychee, pawpaw, passionfruit, fig, blueberry, raspberry,
  blackberry, avocado`;
const VEGETABLES = `carrot, pumpkin, zucchini, broccoli, cucumber, capsicum, celery, lettuce, spinach, beetroot,
  eggplant, mushroom, onion, garlic`;
const PANTRY = `honey, cinnamon, ginger, mustard, yeast, vinegar, mint, basil, parsley, cress, sunflower,
  buckwheat, quinoa, chia`;
const ANY_FRUIT = 'fruit, fruit salad, smoothie, jam, juice';
const ANY_VEGETABLE = 'vegetable, veggie, vegie, soup, salad';

function each(foods: string, hiddenIn?: string): Record<string, AllergyWords> {
  return Object.fromEntries(listed(foods).map((named) => [named, { named, hiddenIn }]));
}

const FRUITS: Record<string, AllergyWords> = {
  ...each(FRUIT, ANY_FRUIT),
  strawberries: { named: 'strawberry, berry', hiddenIn: ANY_FRUIT },
  berries: { called: 'berry', hiddenIn: 'blueberry, raspberry, blackberry, mulberry' },
  'kiwi fruit': { named: 'kiwi, kiwi fruit, kiwifruit', hiddenIn: ANY_FRUIT },
  melon: { named: 'melon, watermelon, rockmelon, honeydew', hiddenIn: ANY_FRUIT },
  citrus: { named: 'citrus, citrus fruit, orange, mandarin, lemon, lime, grapefruit', hiddenIn: ANY_FRUIT },
  'stone fruit': { named: 'stone fruit, peach, nectarine, apricot, plum, cherry', hiddenIn: ANY_FRUIT },
};

function wordsIn(table: Record<string, AllergyWords>): string {
  return Object.values(table)
    .flatMap(({ named }) => named ?? [])
    .join(', ');
}

const OTHER_FOODS: Record<string, AllergyWords> = {
  ...FRUITS,
  fruit: { named: 'fruit', called: 'fructose', hiddenIn: `${wordsIn(FRUITS)}, ${ANY_FRUIT}` },
  ...each(VEGETABLES, ANY_VEGETABLE),
  ...each(PANTRY),
  tomato: {
    named: 'tomato, cherry tomato',
    called: 'nightshade',
    hiddenIn: `${ANY_VEGETABLE}, pizza, passata`,
  },
  potato: { named: 'potato', called: 'nightshade', hiddenIn: ANY_VEGETABLE },
  'peas and beans': {
    named: 'legume, pea, bean, lentil, chickpea, dhal',
    called: 'G6PD',
    hiddenIn: 'hummus',
  },
  corn: { named: 'corn, maize, popcorn, cornflour, polenta', hiddenIn: 'oobleck, goop, cornflakes' },
  rice: { named: 'rice, rice flour, rice milk', hiddenIn: 'fried rice, sushi' },
  chocolate: { named: 'chocolate, choc, cocoa, cacao', hiddenIn: 'Milo, brownie, lamington, Nutella' },
  coconut: { named: 'coconut, coconut milk', hiddenIn: 'lamington, bliss ball, Anzac' },
  meat: {
    named: 'meat, beef, pork, ham, bacon, sausage, gelatine',
    called: 'vegetarian, vegan',
    hiddenIn: 'jelly',
  },
};

const NOT_EATEN: Record<string, AllergyWords> = {
  'bee and wasp stings': {
    named: 'bee, wasp, beehive',
    called: 'sting, insect',
    hiddenIn: 'flower, petal, blossom, clover',
  },
  'ant bites': { named: 'ant', called: 'insect, jack jumper', hiddenIn: 'minibeast, bug hunt' },
  pollen: { named: 'pollen, flower, blossom, wattle', called: 'hay fever, hayfever', hiddenIn: 'petal, hay' },
  grass: { named: 'grass, lawn', hiddenIn: 'hay' },
  'food colouring': {
    named: 'food colouring, dye, artificial colours',
    hiddenIn: 'sprinkles',
  },
  soap: {
    named: 'soap, detergent, bubble bath, dishwashing liquid, shampoo',
    called: 'fragrance, perfume',
    hiddenIn: 'bubble, soapy, shaving cream, shaving foam, slime',
    everyday: true,
  },
  paint: { named: 'paint', everyday: true },
  glue: { named: 'glue, adhesive', hiddenIn: 'sticker, sticky tape, slime', everyday: true },
  sand: { named: 'sand, sandpit', everyday: true },
  wool: { named: 'wool, woollen, lanolin', hiddenIn: 'yarn, sheepskin', everyday: true },
  feathers: { named: 'feather', hiddenIn: 'chook', everyday: true },
  chicken: { named: 'chicken, poultry', everyday: true },
  cats: { named: 'cat, kitten', called: 'dander, fur, pet hair, animal hair', everyday: true },
  dogs: { named: 'dog, puppy', called: 'dander, fur, pet hair, animal hair', everyday: true },
  lavender: { named: 'lavender', everyday: true },
  sunscreen: { named: 'sunscreen, sun cream, sunblock', everyday: true },
};

export const ALLERGY_WORDS: Record<string, AllergyWords> = {
  ...LISTED,
  ...OTHER_FOODS,
  ...NOT_EATEN,
};

export const FOODS = Object.keys({ ...LISTED, ...OTHER_FOODS }).filter((name) => name !== 'latex');

export const ALLERGY_DECOYS = `shaving cream, sun cream, nappy cream, eczema cream, barrier cream, steroid cream, apply … cream,
  gum nut, nuts and bolts, mud cake, sand cake, cake tin, muffin tin, muffin tray, cookie cutter, biscuit cutter,
  baking tray, baking dish, baking paper, baking soda, breast milk, toy fish, paper fish, plastic fish, cardboard fish,
  go fish, crab walk, snail shell, salad spinner, bean bag, cotton wool, veggie patch, traffic jam, orange chalk,
  orange paint, orange paper, orange bag`;
