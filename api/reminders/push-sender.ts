/** Delivers one notification. It resolves once the message is accepted, and rejects if it is not. */
export interface PushSender {
  send(pushToken: string, title: string, body: string): Promise<void>;
}
