export type BiometricsState = 'ready' | 'notEnrolled' | 'absent';

/** The phone's fingerprint or face check. */
export interface Biometrics {
  state(): Promise<BiometricsState>;
  /** Shows the system's prompt, and tells whether it recognised the user. */
  recognise(words: { prompt: string; cancel: string }): Promise<boolean>;
}
