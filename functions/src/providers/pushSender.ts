import type { PushMessage } from '@/domain/model/user';

export interface PushSender {
  /** `tokens` come from the app's `Push.register()`. */
  send(tokens: string[], message: PushMessage): Promise<void>;
}
