/** Keys consist of ASCII letters, digits, `_`, `.` and `-`. */
export interface SecretStore {
  /** Null when the key is unknown or its value can no longer be decrypted. */
  getSecret(key: string): Promise<string | null>;
  setSecret(key: string, secret: string): Promise<void>;
  deleteSecret(key: string): Promise<void>;
}
