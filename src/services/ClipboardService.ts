export interface ClipboardService {
  /** True where reading can show a system paste prompt (iOS). */
  hasPastePrompt: boolean;
  /**
   * Reads the clipboard at most once. Resolves to null when the read was
   * refused or its content is unknown, and to an empty string when the
   * clipboard is known to hold no link. Rejects when the read fails.
   */
  readText(): Promise<string | null>;
  writeText(text: string): void;
}
