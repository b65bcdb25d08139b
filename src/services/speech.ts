export type SpeechProblem =
  | 'refused'
  | 'offline'
  | 'languageMissing'
  | 'unavailable'
  | 'silence'
  | 'failed';

export type Heard = {words: string} | {problem: SpeechProblem};

export interface SpeechRequest {
  /** "ur-PK" */
  locale: string;
  /** Names for the recogniser to expect. */
  hints: string[];
  /** Given all that has been heard so far. */
  onWords(words: string): void;
}

export interface Listening {
  /** Settles when the recogniser ends, which may be before it is told to stop. */
  heard: Promise<Heard>;
  /** Ends once what was said has been made out. */
  stop(): void;
  /** Ends at once. */
  cancel(): void;
}

/** The phone's own recogniser. It asks for the microphone if need be. */
export interface Speech {
  listen(request: SpeechRequest): Listening;
}
