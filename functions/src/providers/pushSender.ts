export interface PushMessage {
  title: string;
  body: string;
  orderId: string | null;
}

export interface PushSender {
  /** `tokens` come from the app's `Push.register()`. */
  send(tokens: string[], message: PushMessage): Promise<void>;
}
