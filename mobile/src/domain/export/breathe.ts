/** Lets the screen draw and take taps. It needs a timer: React Native's `setImmediate` never lets go. */
export function breathe(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
