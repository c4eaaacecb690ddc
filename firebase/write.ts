import { readFileSync, writeFileSync } from 'node:fs';

import { INDEXES, INDEXES_PATH } from './indexes';
import { RULES_PATH, withCurrentShapes } from './shapes';

writeFileSync(RULES_PATH, withCurrentShapes(readFileSync(RULES_PATH, 'utf8')));
writeFileSync(INDEXES_PATH, JSON.stringify(INDEXES));
