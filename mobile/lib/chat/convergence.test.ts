import fc from "fast-check";
import { OFFLINE } from "@/lib/failure";
import { ModelChannel } from "@/testing/chatChannel";
import { Device, links, type Link } from "@/testing/chatDevice";
import type { Change } from "./ports";

const PHONES = 3;

const change: fc.Arbitrary<Change> = fc.oneof(
  fc.record({ kind: fc.constant("edit"), text: fc.string({ maxLength: 3 }) }),
  fc.record({ kind: fc.constant("delete") }),
  fc.record({ kind: fc.constant("pin"), pinned: fc.boolean() }),
  fc.record({ kind: fc.constant("react"), emoji: fc.constantFrom("👍", "🔥"), on: fc.boolean() }),
);

const step = fc.record({
  action: fc.oneof(
    { weight: 6, arbitrary: fc.constant("deliver") },
    { weight: 3, arbitrary: fc.constantFrom("send", "change", "retry") },
    { weight: 2, arbitrary: fc.constantFrom("drop", "repeat", "wait") },
    {
      weight: 2,
      arbitrary: fc.constantFrom("older", "jump", "rejoin", "leave", "open", "restart"),
    },
  ),
  phone: fc.nat(PHONES - 1),
  pick: fc.nat(),
  change,
});

/** Every request, answer and event waits here until a step delivers, drops or repeats it. */
class Network {
  packets: { deliver: () => void; lose: () => void }[] = [];

  link: Link = (serve) =>
    new Promise((resolve) => {
      const lose = () => resolve({ error: OFFLINE });
      const deliver = () => {
        const data = serve();
        this.packets.push({ deliver: () => resolve({ data }), lose });
      };
      this.packets.push({ deliver, lose });
    });

  take(pick: number) {
    return this.packets.splice(pick % Math.max(1, this.packets.length), 1)[0];
  }
}

it("ends equal to a fresh fetch on every phone, whatever is dropped, repeated or reordered", async () => {
  const property = fc.asyncProperty(
    fc.constantFrom(0, 5, 230),
    fc.array(step, { minLength: 40, maxLength: 250, size: "max" }),
    async (history, steps) => {
      const channel = new ModelChannel();
      channel.fill(history);
      channel.largestPage = history > 5 ? 60 : 3;
      const network = new Network();
      const phones = Array.from({ length: PHONES }, (_, index) => new Device(channel, `p${index}`));
      for (const phone of phones) channel.read(phone.userId, history);
      // The last phone's first load is at the network's mercy too.
      for (const phone of phones.slice(0, -1)) await phone.open();
      for (const phone of phones) phone.link = network.link;
      void phones.at(-1)!.open();
      channel.broadcast = (message) => {
        for (const phone of phones)
          network.packets.push({
            deliver: () => phone.conversation.receive(message),
            lose: () => undefined,
          });
      };

      const sent: string[] = [];
      for (const { action, pick, change, ...chosen } of steps) {
        const phone = phones[chosen.phone]!;
        const { conversation, view } = phone;
        const seq = channel.messages[pick % channel.messages.length]?.seq;
        const packet = ["deliver", "drop", "repeat"].includes(action)
          ? network.take(pick)
          : undefined;
        if (action === "drop") packet?.lose();
        else packet?.deliver();
        if (action === "repeat" && packet) network.packets.push(packet);
        if (action === "send") sent.push(phone.send("hi"));
        if (action === "change" && seq) void conversation.change(seq, change);
        if (action === "retry" && view.outgoing[0])
          conversation.outbox.retry(view.outgoing[0].clientId);
        if (action === "older") void conversation.viewport.load("older");
        if (action === "jump" && seq) void conversation.viewport.jumpTo(seq);
        if (action === "rejoin") conversation.rejoined();
        if (action === "leave") phone.leave();
        if (action === "restart") phone.restart();
        if (action === "open" || action === "restart") void phone.open();
        await jest.advanceTimersByTimeAsync(action === "wait" ? 400 : 0);

        // At no moment is anything doubled, out of order, or shown beyond a hole unless it is mine.
        for (const {
          view: { messages },
          userId,
        } of phones) {
          const misplaced = messages.filter((message, index) => {
            const stride = message.seq - (messages[index - 1]?.seq ?? message.seq - 1);
            return stride < 1 || (stride > 1 && message.userId !== userId);
          });
          expect(misplaced).toEqual([]);
        }
      }

      const flush = async () => {
        do {
          for (const packet of network.packets.splice(0).reverse()) packet.deliver();
          await jest.advanceTimersByTimeAsync(0);
        } while (network.packets.length > 0);
      };
      for (const phone of phones) phone.link = links.perfect;
      await flush();
      for (const {
        conversation: { outbox },
      } of phones)
        for (const { clientId } of outbox.entries) outbox.retry(clientId);
      await flush();

      expect(
        channel.messages
          .slice(history)
          .map(({ clientId }) => clientId)
          .sort(),
      ).toEqual(sent.sort());
      for (const phone of phones) {
        phone.conversation.attach();
        phone.conversation.rejoined();
        await flush();
        phone.conversation.viewport.showLatest();
        await flush();
        while (phone.view.hasOlder) await phone.conversation.viewport.load("older");
        expect(phone.view.messages).toEqual(channel.messages);
        expect(phone.view.pins).toEqual(channel.describe(phone.userId).pins);
        expect(phone.view.outgoing).toEqual([]);
      }
      jest.clearAllTimers();
    },
  );
  await fc.assert(property, { seed: 20270106, numRuns: 60 });
});
