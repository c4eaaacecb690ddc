import { ICONS } from './icons';
import { DEMO_PICTURES } from './pictures';
import { rasterise } from './rasterise';
import { script } from '../scripts/steps/script';

await script(() => rasterise([...ICONS, ...DEMO_PICTURES]));
