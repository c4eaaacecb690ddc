export type Outputs = object;
