import { EventEmitter } from "node:events";
import { fakeNetwork } from "./fakeNetwork";

/** An in-memory emitter with the part of socket.io's client that the app uses. */
class FakeSocket extends EventEmitter {
  id: string | undefined;
  active = false;
  /** The code with which the next handshakes are refused. */
  refusal: string | undefined;
  answer: (event: string, payload: unknown) => Promise<unknown> = async () => ({ ok: true });
  private connections = 0;

  get connected() {
    return this.id !== undefined;
  }

  connect() {
    this.active = true;
    queueMicrotask(() => {
      if (!this.active || this.connected || !fakeNetwork.up) return;
      if (this.refusal) {
        this.active = false;
        this.emit("connect_error", { data: { code: this.refusal } });
      } else {
        this.id = String(++this.connections);
        this.emit("connect");
      }
    });
    return this;
  }

  disconnect() {
    this.active = false;
    return this.drop("io client disconnect");
  }

  drop(reason: string) {
    if (!this.connected) return this;
    this.id = undefined;
    this.emit("disconnect", reason);
    return this;
  }

  timeout() {
    return { emitWithAck: this.answer };
  }
}

export const fakeSocket = new FakeSocket().setMaxListeners(0);
