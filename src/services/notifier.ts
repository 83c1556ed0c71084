export type NotifierMessage = { title: string; body: string };

/** The seam for a push vendor. No push feature ships yet, so production supplies none. */
export type Notifier = {
  register(): Promise<void>;
  /** Returns a function that removes `handler`. */
  onMessage(handler: (message: NotifierMessage) => void): () => void;
};
