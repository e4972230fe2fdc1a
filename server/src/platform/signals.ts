import type { Database } from "./database/tables";
import type { Unit } from "./transaction";

export interface Binding {
  topic: object;
  handler: unknown;
}

/** Tells later features of a change. Listeners run in feature order, in the same transaction. */
export interface Signal<Payload> {
  listen(handler: (unit: Unit, payload: Payload) => Promise<void>): Binding;
  raise(unit: Unit, payload: Payload): Promise<void>;
}

/** Lets a feature ask a later one for data. */
export interface Provider<Question, Answer> {
  supply(handler: (db: Database, question: Question) => Promise<Answer>): Binding;
  ask(source: Pick<Unit, "db" | "bindings">, question: Question): Promise<Answer | undefined>;
}

function handlersOf<Handler>(topic: object, bindings: Binding[]): Handler[] {
  return bindings.filter((bound) => bound.topic === topic).map((bound) => bound.handler as Handler);
}

export function defineSignal<Payload>(): Signal<Payload> {
  const signal: Signal<Payload> = {
    listen: (handler) => ({ topic: signal, handler }),
    async raise(unit, payload) {
      const listeners = handlersOf<Parameters<typeof signal.listen>[0]>(signal, unit.bindings);
      for (const listener of listeners) await listener(unit, payload);
    },
  };
  return signal;
}

export function defineProvider<Question, Answer>(): Provider<Question, Answer> {
  const provider: Provider<Question, Answer> = {
    supply: (handler) => ({ topic: provider, handler }),
    async ask({ db, bindings }, question) {
      const [supplier] = handlersOf<Parameters<typeof provider.supply>[0]>(provider, bindings);
      return supplier?.(db, question);
    },
  };
  return provider;
}
