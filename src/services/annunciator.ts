/** The sound and vibration of an urgent alarm. */
export type Annunciator = {
  /** Repeats both until the returned function is called. */
  start(): () => void;
};
