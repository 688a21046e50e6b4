/** Small values in the device's keychain. They stay out of backups and off other devices. */
export interface Secrets {
  /** Null when nothing is stored. Rejects while the keychain cannot be read. */
  read(name: string): Promise<string | null>;
  write(name: string, value: string): Promise<void>;
  remove(name: string): Promise<void>;
}
