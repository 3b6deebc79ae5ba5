export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mail {
  /** Rejects when the mail server did not accept `message`. */
  send(message: MailMessage): Promise<void>;
}
