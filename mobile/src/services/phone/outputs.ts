import type { Outputs } from '../outputs';

export const phoneOutputs: Outputs = {};
