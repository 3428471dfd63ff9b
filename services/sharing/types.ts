export interface TextSharing {
  /** Opens the system's share sheet. Resolves to `copied` where there is none and the text went to the clipboard. */
  shareText(text: string): Promise<'presented' | 'copied'>;
  copyText(text: string): Promise<void>;
}
