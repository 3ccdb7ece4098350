/** Append-only text files in private app storage. Names consist of ASCII letters, digits, `.` and `-`. */
export interface JournalStore {
  /** Creates the file if needed. The caller awaits one append to a file before it starts the next. */
  appendText(name: string, text: string): Promise<void>;
  readText(name: string): Promise<string>;
  listNames(): Promise<string[]>;
  /** Resolves when the file does not exist. */
  deleteFile(name: string): Promise<void>;
}
