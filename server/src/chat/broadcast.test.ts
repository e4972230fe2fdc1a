import type { ChatMessage } from "@paddlerack/core/chat/message";
import { expect, onTestFinished, test, vi } from "vitest";
import { Realtime } from "../platform/realtime/realtime";
import { broadcast } from "./broadcast";

test("a rush is gathered in order, and a quiet channel never waits", () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const realtime = new Realtime();
  const sent: string[] = [];
  realtime.onInstruction((instruction) => {
    if (instruction.kind !== "emit") return;
    const revs = (instruction.payloads as ChatMessage[]).map(({ rev }) => rev);
    sent.push(`${instruction.event} ${revs}`);
  });
  const revised = (...revs: number[]) => revs.map((rev) => ({ rev }) as ChatMessage);

  broadcast(realtime, "busy", "chat.message", revised(1));
  broadcast(realtime, "busy", "chat.message", revised(2, 3, 4, 5, 6));
  broadcast(realtime, "busy", "chat.message", revised(7));
  broadcast(realtime, "busy", "chat.message", revised(8, 9));
  broadcast(realtime, "busy", "chat.updated", revised(10));
  broadcast(realtime, "busy", "chat.message", revised(11));
  broadcast(realtime, "quiet", "chat.message", revised(90));
  expect(sent.splice(0)).toEqual(["chat.message 1", "chat.message 2,3,4,5,6", "chat.message 90"]);

  vi.runAllTimers();
  broadcast(realtime, "busy", "chat.message", revised(12));
  expect(sent).toEqual([
    "chat.message 7,8,9",
    "chat.updated 10",
    "chat.message 11",
    "chat.message 12",
  ]);
});
