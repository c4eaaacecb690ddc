const SKY = '#8FDCFF';
const BLUE = '#4DB5FA';
const NAVY = '#1B1450';
const WATTLE = '#FFC94D';
const WHITE = '#FFFFFF';

/** The mark: a fairy-wren with its tail up. It sits on violet, and its box includes its margin. */
export const WREN: { viewBox: string; paths: { d: string; fill: string }[] } = {
  viewBox: '-6 -6 112 112',
  paths: [
    // Tail
    { fill: BLUE, d: 'M31 64C24 52 16 36 12.5 23.5C11 18 18.5 15.5 20.5 21C25 33 32 48 37 58Z' },
    { fill: SKY, d: 'M30.5 62C27 47 23 28 22.5 14.5C22.3 7.5 32.5 7 33 14C34 27 36 43 39.5 56Z' },
    // Legs
    { fill: WATTLE, d: 'M46 77h2.4l1 11H53a1.2 1.2 0 0 1 0 2.4H45a1.2 1.2 0 0 1 0-2.4h2Z' },
    { fill: WATTLE, d: 'M55.5 77h2.4l3 11h3.6a1.2 1.2 0 0 1 0 2.4H57a1.2 1.2 0 0 1 0-2.4h1.5Z' },
    // Beak
    { fill: WATTLE, d: 'M76 37.5L87.3 39.2Q88.6 39.6 87.4 40.3L77 44Z' },
    // Body
    { fill: WHITE, d: 'M28.7 54C36 54 41 51 45 47L77.5 52C77.5 69 66.5 80 52.5 80C38.5 80 28.7 69 28.7 54Z' },
    // Hood, cap and cheek
    {
      fill: NAVY,
      d: 'M44 48C46 46 47.3 44 48.2 41C50.3 33 56 28 63.5 28C71 28 77 33.5 77.7 41C78.1 46 77.8 50 77.3 56C67 61 52 58 44 48Z',
    },
    { fill: SKY, d: 'M48.2 41C50.3 33 56 27.8 63.5 27.8C69.8 27.8 75 31.7 77 37.4C68 32.5 57 35 48.2 41Z' },
    { fill: SKY, d: 'M67.5 46C65 52 57 52.5 51.5 48C56 43.5 62.5 42.5 67.5 46Z' },
    // Eye
    { fill: WHITE, d: 'M69.5 38.4a2.1 2.1 0 1 1 0 4.2a2.1 2.1 0 1 1 0-4.2Z' },
    // Wing
    {
      fill: WATTLE,
      d: 'M25 64.5C33 62 38 53.5 47 53.5C53 53.5 57 57.5 57 62C57 68 51 71.5 44 71.5C37 71.5 30 69 25 64.5Z',
    },
  ],
};
