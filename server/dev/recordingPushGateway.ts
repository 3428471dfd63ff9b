import { formatNotificationText, type PushGateway } from '../src/notifications/pushGateway.ts';

export interface RecordingPushGateway extends PushGateway {
  /** The texts sent to `userId`, oldest first. */
  listTexts(userId: string): string[];
}

/** Records every send. With a `delegate`, it also passes each one on. */
export function createRecordingPushGateway(delegate?: PushGateway): RecordingPushGateway {
  const sends: { userId: string; text: string }[] = [];
  return {
    async send(userId, classLabel, itemText, options) {
      await delegate?.send(userId, classLabel, itemText, options);
      sends.push({ userId, text: formatNotificationText(classLabel, itemText) });
    },
    listTexts: (userId) => sends.filter((send) => send.userId === userId).map(({ text }) => text),
  };
}
