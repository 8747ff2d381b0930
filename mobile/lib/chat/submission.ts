/**
 * Content that a tap on Send has taken from a composer. It stays in the stored draft until `commit`, so that the phone
 * holds it in a draft or in the outbox whenever the app is killed.
 */
export interface Submission<TContent> {
  /** Resolves once a restart can match the stored draft with the outbox entry that will hold the content. */
  prepare(): Promise<TContent>;
  /** Removes the content from the stored draft. Never rejects. */
  commit(): Promise<void>;
  /** Returns the content to its composer. */
  rollBack(): void;
}

/** Submits `parts` together. `prepare` builds the content from theirs. */
export function combineSubmissions<TContent>(
  parts: Submission<unknown>[],
  prepare: () => Promise<TContent>,
): Submission<TContent> {
  return {
    prepare,
    async commit() {
      await Promise.all(parts.map((part) => part.commit()));
    },
    rollBack: () => parts.forEach((part) => part.rollBack()),
  };
}
