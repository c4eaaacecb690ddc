/** Sydney. */
export const FUNCTIONS_REGION = 'australia-southeast1';
