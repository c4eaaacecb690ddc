import type { Outputs } from '../../mobile/src/services/outputs';

export const browserOutputs: Outputs = {};
