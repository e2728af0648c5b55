export type BiometryType = "faceId" | "touchId" | "generic";

interface BiometricPrompt {
  title: string;
  cancelLabel: string;
}

export interface Biometrics {
  /** Null if there is no sensor or nothing is enrolled. */
  getBiometryType(): Promise<BiometryType | null>;
  /** Resolves only if the user is verified. On iOS the prompt makes AppState "inactive", so relock on "background" only. */
  verifyUser(prompt: BiometricPrompt): Promise<void>;
}
