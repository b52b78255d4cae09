import type { PostedNotification } from '../notification-source';

/** What NotificationFields.kt gathers. A text that the notification lacks is empty. */
export interface NativeNotification {
  app: string;
  swept: boolean;
  /** When Android got it. Every update moves this. */
  postTime: number;
  /** When its app says that the event happened. */
  when: number;
  title: string;
  bigTitle: string;
  text: string;
  bigText: string;
  lines: string[];
  /** A conversation's messages, oldest first. */
  messages: { text: string; time: number }[];
  others: string[];
}

const LONGEST_DELAY_MS = 7 * 24 * 3_600_000;

const fullest = (...texts: string[]) => texts.reduce((a, b) => (b.length > a.length ? b : a));

/** Chooses the title and body to parse. Every other text goes along for the filter. */
export function fromNative(native: NativeNotification): PostedNotification {
  const { postTime, title, bigTitle, text, bigText, messages } = native;
  const lines = native.lines.join('\n');
  // A conversation is posted whole with each new message.
  const latest = messages.at(-1);
  // The app's own time survives an update, but some leave it at zero or give it in seconds.
  const claimed = latest?.time ?? native.when;
  return {
    appId: native.app,
    swept: native.swept,
    postedAt: claimed <= postTime && postTime - claimed <= LONGEST_DELAY_MS ? claimed : postTime,
    notice: {
      title: fullest(title, bigTitle),
      text: latest?.text ?? fullest(text, bigText, lines),
      others: [
        title,
        bigTitle,
        text,
        bigText,
        lines,
        ...messages.map((each) => each.text),
        ...native.others,
      ].filter(Boolean),
    },
  };
}
