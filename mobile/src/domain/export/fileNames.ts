/** Well inside FAT's 255 characters, and ext4's 255 bytes in any script. */
const LONGEST = 60;

/** The text as a file name, without an extension, that FAT drives and both phones accept. */
export function safeName(text: string): string {
  const plain = text
    .normalize('NFC')
    .replace(/[‘’]/g, "'")
    .replace(/[^\p{L}\p{M}\p{N}'(),&+_-]+/gu, ' ')
    .trim();
  const characters = [...plain];
  const cut = characters.slice(0, LONGEST + 1).join('');
  return (characters.length > LONGEST ? cut.replace(/ \S{0,15}$|.$/u, '') : plain).replace(/[\s,&(-]+$/, '');
}

/** Gives each name once, numbering repeats. FAT does not tell capitals from small letters. */
export function createNamer(): (name: string) => string {
  const taken = new Set<string>();
  return (name) => {
    let free = name;
    for (let copy = 2; taken.has(free.toUpperCase()); copy += 1) free = `${name} (${copy})`;
    taken.add(free.toUpperCase());
    return free;
  };
}
