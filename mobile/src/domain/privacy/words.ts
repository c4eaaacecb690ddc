import { wordSet } from '../text';

export const TITLES = wordSet('mr mrs ms miss mx master dr doctor prof');

export const RELATIVES = wordSet(`
  mum mummy mother dad daddy father nan nana nanna nanny gran granny grandma grandpa grandad pop poppy
  nonna nonno oma opa yiayia aunt aunty auntie uncle cousin baby`);

/** What follows a surname that stands for a whole household. */
export const HOUSEHOLDS = wordSet('family household twins siblings');

/** Parts of a longer name that identify nobody alone. */
export const PARTICLES = wordSet('and the van von der den del della dos das bin binti ibn abu mac san');

/** A name never follows one of these. */
export const ARTICLES = wordSet('a an the some each every my your his our their its');

/** A name often follows one of these. */
export const PREPOSITIONS = wordSet('with for from at beside behind');

/** After "Will", "May" or "Mark" these suggest a verb. */
export const OBJECTS = wordSet('i you he she it we they the there this that your');

/** Names that are such common words that, in lower case, they are never worth a question. */
export const GRAMMAR = wordSet(
  'will may an do he so to no go can my her him you than the on in or oh us has was this its his does',
);

/** Given names and surnames that are also everyday words. One that is missing costs only a question. */
export const EVERYDAY = wordSet(`
  amber angel apple april archer art ash aspen august autumn baker ball banks barber bark bay beach bean
  bear bell berry best bill bird bishop black blossom blue bond book booth bow branch brick bridge bright
  brook brown bud bull burns bush butcher butler button camp cannon carpenter case castle chance chase
  cherry child chin chip church clay cliff close cloud clover coral cook cotton crane cross crow crystal
  daisy dale dance dawn day dear dot dove drew duck duke early east eve fair faith farmer fern field finch
  fish fisher flower forest fox free frost gale garden gardener gate glass gold golden good grace grant
  gray green grey hall ham hand hardy hare harmony hawk hay hazel head heath heather hill holly honey hood
  hook hope horn house hunt hunter indigo iris ivy jack jade jasmine jet joey joy key king kit kite knight
  lake lamb land lane law leaf light lily little lock long love low man maple march mark marsh mason max
  meadow melody miles mill moon moss new noble north oak ocean olive page palm park pat pearl penny pepper
  pike pine piper plant pond pool pop poppy porter post potter power price prince quick rain ray read red
  reed rice rich ring river rob robin rock rocky root rose ruby rush sage salmon salt sand sandy scarlet
  scout sharp shepherd shore short silver sing sky small smart snow son song south sparrow spring star
  steel stone storm story street strong summer sun sunny swan sweet swift tan teddy tower town violet wade
  walker wall ward water watt weaver web well west white wild willow wing winter wise wolf wood wren young`);
