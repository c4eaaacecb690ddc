import fc from 'fast-check';

export const OTHER_SCRIPTS = {
  vietnamese: 'Hôm nay bé Nguyễn đã xây một tòa tháp thật cao và kể cho các bạn nghe về nó.',
  arabic: 'بنت ليلى اليوم برجًا عاليًا من 12 مكعبًا وشرحت لصديقتها Mia كيف يبقى ثابتًا.',
  hindi: 'आज अर्जुन ने बगीचे में एक घोंघा देखा और बहुत देर तक उसे ध्यान से देखता रहा।',
  chinese: '今天小美用积木搭了一座很高的塔，还告诉朋友们怎样才能让它不倒。',
  emoji: '🐌🌧️👩‍👩‍👧‍👦🇦🇺👍🏽 ❤️ 🎉🎉🎉',
};

const WORDS = [
  ...'I a the Mia poured carefully WWWMMM well-being <b>Tom</b> & "Jo" it’s'.split(' '),
  ...Object.values(OTHER_SCRIPTS).flatMap((sentence) => sentence.split(' ').slice(0, 3)),
  'Nguye\u0302\u0303n',
  'Supercalifragilisticexpialidocious'.repeat(2),
];

/** Text as it might be typed or pasted, from nothing up to the limit. */
export function typedText(limit: number, separators = [' ', ' ', ' ', ' ', ' ', '  ', '\t', '\n', '\n\n']) {
  const word = fc
    .tuple(fc.constantFrom(...WORDS), fc.constantFrom(...separators))
    .map((pair) => pair.join(''));
  const upTo = (maxLength: number) => fc.array(word, { maxLength, size: 'max' });
  return fc
    .oneof({ arbitrary: upTo(4), weight: 4 }, { arbitrary: upTo(30), weight: 4 }, upTo(Math.ceil(limit / 8)))
    .map((words) =>
      words.reduce((text, next) => (text.length + next.length > limit ? text : text + next), '').trim(),
    );
}

export const typedName = typedText(80, [' ']).map((name) => name || 'Jo');

const PHOTO_SIZES = [
  '1600x1200',
  '1200x1600',
  '1600x900',
  '900x1600',
  '1000x1000',
  '1600x200',
  '150x1600',
  '40x30',
];

/** A photo's id is its size. */
export const anyPhotoId = fc.constantFrom(...PHOTO_SIZES);

export function sizeFromId(photoId: string) {
  const [width = 1, height = 1] = photoId.split('x').map(Number);
  return { width, height };
}
