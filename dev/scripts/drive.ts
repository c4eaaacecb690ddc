import { driveBrowser } from './steps/browser';
import { script } from './steps/script';

await script(([project = 'journeys', ...args]) => driveBrowser(project, args));
