import { z } from 'zod';
import type { InboundMessage, Outbound, OutboundMessage } from '../network';

/** A field that is undefined is left out of the JSON. */
export type Fields = Record<string, string | undefined>;
/** The path and body of a message, or null if the network's format cannot carry it. */
export type Written = { path: string; body: Fields } | null;
export type Writers = { [Type in OutboundMessage['type']]: (message: Outbound<Type>) => Written };

export type Reader = (body: unknown) => InboundMessage | null;

export const NO_EFFECT: InboundMessage = { type: 'noEffect' };

/** Fields beyond `shape` reach `interpret` unchecked, for the readers of parties. */
export function reader<Shape extends z.ZodRawShape>(
  shape: Shape,
  interpret: (body: z.output<z.ZodObject<Shape, z.core.$loose>>) => InboundMessage | null,
): Reader {
  const schema = z.looseObject(shape);
  return (body) => {
    const parsed = schema.safeParse(body);
    return parsed.success ? interpret(parsed.data) : null;
  };
}
