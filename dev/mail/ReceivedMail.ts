export interface ReceivedMail {
  id: string;
  receivedAt: number;
  to: string;
  subject: string;
  text: string;
  /** Inline images are data URLs. */
  html: string;
}
