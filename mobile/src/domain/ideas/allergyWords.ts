import type { Allergen } from '../records/allergens';

/** `called`: how a health note may name it, beside the things it is `foundIn`. Model-labelled. */
type AllergyWords = { called?: string; foundIn: string };

const LISTED: Record<Allergen, AllergyWords> = {
  egg: {
    foundIn: `egg, eggshell, yolk, mayonnaise, mayo, meringue, pavlova, custard, quiche, frittata, omelette,
      pikelet, pancake, cake, cupcake, muffin, lamington`,
  },
  dairy: {
    called: 'lactose, casein, CMPA, CMPI, DF',
    foundIn: `dairy, milk, milkshake, cheese, yoghurt, yogurt, butter, buttermilk, ghee, cream, icecream, custard,
      chocolate, Milo, pikelet, pancake, cake, cupcake, muffin, lamington, scone, pizza`,
  },
  peanut: { foundIn: 'peanut, peanut butter, groundnut, nut, satay, birdseed, bird seed, muesli' },
  treeNut: {
    foundIn: `tree nut, nut, almond, almond milk, cashew, walnut, hazelnut, macadamia, pecan, pistachio, pine nut,
      brazil nut, chestnut, pesto, marzipan, Nutella, birdseed, bird seed, muesli`,
  },
  wheat: {
    called: 'coeliac, celiac, GF',
    foundIn: `wheat, gluten, flour, dough, playdough, playdoh, play doh, pasta, spaghetti, macaroni, noodle,
      couscous, semolina, bread, toast, sandwich, cracker, biscuit, bikkie, bickie, cookie, gingerbread, cereal,
      Weetbix, Weet-Bix, oat, oat milk, barley, rye, damper, scone, pizza, pastry, pikelet, pancake, cake, cupcake,
      muffin, lamington, papier mache`,
  },
  soy: { foundIn: 'soy, soya, soy milk, soybean, tofu, edamame, miso' },
  sesame: { foundIn: 'sesame, tahini, hummus, hommus' },
  fish: { foundIn: 'fish, seafood, tuna, salmon, sardine, anchovy' },
  shellfish: {
    called: 'crustacean, mollusc',
    foundIn: 'shellfish, seafood, seashell, sea shell, prawn, shrimp, crab, lobster, yabby, oyster, mussel',
  },
  lupin: { foundIn: 'lupin' },
  latex: { foundIn: 'latex, balloon, rubber, elastic, loom band, bandaid, band aid' },
};

/** Common allergies outside the ticked list. Any other is matched in the words she typed. */
const UNLISTED: Record<string, AllergyWords> = {
  strawberries: { foundIn: 'strawberry, berry, fruit salad' },
  'kiwi fruit': { foundIn: 'kiwi, kiwi fruit, kiwifruit, fruit salad' },
  'bee and wasp stings': {
    called: 'sting, insect',
    foundIn: 'bee, wasp, beehive, flower, petal, blossom, clover',
  },
  'ant bites': { called: 'insect, jack jumper', foundIn: 'ant, minibeast, bug hunt' },
  pollen: { called: 'hay fever, hayfever', foundIn: 'pollen, flower, petal, blossom, wattle, hay' },
  grass: { foundIn: 'grass, lawn, hay' },
};

export const ALLERGY_WORDS: Record<string, AllergyWords> = { ...LISTED, ...UNLISTED };

export const ALLERGY_DECOYS = `shaving cream, sun cream, nappy cream, eczema cream, barrier cream, steroid cream,
  gum nut, nuts and bolts, mud cake, sand cake, cake tin, muffin tin, muffin tray, cookie cutter, biscuit cutter,
  coconut milk, rice milk, breast milk, rice flour, toy fish, paper fish, plastic fish, cardboard fish, go fish,
  crab walk`;
