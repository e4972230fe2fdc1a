import type { ChatStorage } from "@/lib/chat/ports";
import { chatCopied, chatCopyErased } from "@/slices/chatCopies";
import { unsentChanged, unsentErased } from "@/slices/chatUnsent";
import { store } from "@/store";

/** Persisted slices are read back before the first screen, so a chat opens with no wait. */
export function channelStorage(channelId: string): ChatStorage {
  return {
    readCopy: () =>
      store.getState().chatCopies.entries.find((entry) => entry.channelId === channelId)?.copy,
    writeCopy: (copy) => store.dispatch(chatCopied({ channelId, copy })),
    readOutbox: () => store.getState().chatUnsent.channels[channelId]?.outbox ?? [],
    writeOutbox: (outbox) => store.dispatch(unsentChanged({ channelId, outbox })),
    erase() {
      store.dispatch(chatCopyErased(channelId));
      store.dispatch(unsentErased(channelId));
    },
  };
}

export function storedChannelIds(): string[] {
  const { chatCopies, chatUnsent } = store.getState();
  return [
    ...new Set([
      ...chatCopies.entries.map(({ channelId }) => channelId),
      ...Object.keys(chatUnsent.channels),
    ]),
  ];
}
