import type { FetchArgs } from "@reduxjs/toolkit/query";
import type { Change, ChatTransport, Outcome } from "@/lib/chat/ports";
import { isUnreachable } from "@/lib/failure";
import { request } from "@/services/socket";
import { store } from "@/store";
import { sendRequest } from "@/store/baseQuery";

function changeRequest(url: string, change: Change): FetchArgs {
  switch (change.kind) {
    case "edit":
      return { url, method: "PATCH", body: { text: change.text } };
    case "delete":
      return { url, method: "DELETE" };
    case "pin":
      return { url: `${url}/pin`, method: "PUT", body: { pinned: change.pinned } };
    case "react":
      return {
        url: `${url}/reaction`,
        method: "PUT",
        body: { emoji: change.emoji, on: change.on },
      };
  }
}

export function channelTransport(channelId: string): ChatTransport {
  const call = <Data>({ url, ...args }: FetchArgs): Promise<Outcome<Data>> =>
    sendRequest({ url: `/channels/${channelId}${url}`, ...args }, store) as Promise<Outcome<Data>>;

  return {
    channel: () => call({ url: "" }),
    page: (params) => call({ url: "/messages", params }),
    people: (userIds) => call({ url: "/people", params: { ids: userIds.join(",") } }),
    change: (seq, change) => call(changeRequest(`/messages/${seq}`, change)),
    read: (seq) => call({ url: "/read", method: "POST", body: { seq } }),
    typing: () => void request("chat.typing", { channelId }),
    async send(draft) {
      const { token } = store.getState().session;
      const reply = await request("chat.send", { channelId, ...draft });
      if (reply.ok) return { data: reply.message };
      // On a weak signal plain HTTP often gets through while the socket waits to redial.
      const tryHttp = isUnreachable(reply) && token === store.getState().session.token;
      return tryHttp
        ? call({ url: "/messages", method: "POST", body: draft })
        : { error: { code: reply.code, message: reply.message } };
    },
  };
}
