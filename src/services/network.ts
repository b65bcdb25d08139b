export interface Network {
  /** Calls the listener whenever the phone joins or leaves a network. Gives the way to stop. */
  watch(listener: () => void): () => void;
}
