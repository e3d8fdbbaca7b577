/** A PushSender that writes its messages to `sent`. `before` runs first, to be slow or to fail. */
export function recordingPushSender() {
  const sender = {
    sent: [],
    before: async (_pushToken) => undefined,
    async send(pushToken, title, body) {
      await sender.before(pushToken);
      sender.sent.push({ pushToken, title, body });
    },
  };
  return sender;
}
