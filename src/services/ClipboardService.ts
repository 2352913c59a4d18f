export interface ClipboardService {
  readText(): Promise<string>;
  writeText(text: string): void;
}
