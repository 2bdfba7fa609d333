export interface TextRecognizer {
  /** Resolves to the image's lines in reading order; `text` is empty when it has none. */
  recognize(uri: string): Promise<{ text: string }>;
}
