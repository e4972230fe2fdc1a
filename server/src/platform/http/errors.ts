import type { FastifyError, FastifyReply } from "fastify";
import { hasZodFastifySchemaValidationErrors } from "fastify-type-provider-zod";
import type { Logger } from "pino";
import { asRefusal, invalidInput, Refusal } from "../refusal";

export function refusalFor(error: FastifyError, log: Logger): Refusal {
  const { statusCode = 500, message } = error;
  if (hasZodFastifySchemaValidationErrors(error)) {
    const problems = error.validation.map((problem) => [
      problem.instancePath.slice(1).replaceAll("/", "."),
      problem.message,
    ]);
    return invalidInput(Object.fromEntries(problems));
  }
  if (statusCode === 413) return new Refusal("too_large");
  if (statusCode < 500) return new Refusal("invalid_input", message);
  return asRefusal(error, log);
}

export function sendRefusal(error: FastifyError, reply: FastifyReply, log: Logger): void {
  const refusal = refusalFor(error, log);
  void reply.status(refusal.status).send(refusal.body);
}
