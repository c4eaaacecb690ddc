import { ICONS } from './icons';
import { rasterise } from './rasterise';
import { script } from '../scripts/steps/script';

await script(() => rasterise(ICONS));
