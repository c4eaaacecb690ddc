export type Network = {
  /** Reports whether there is a connection, now and on each change. */
  watch: (listener: (online: boolean) => void) => () => void;
};
