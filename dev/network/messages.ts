import { randomUUID } from 'node:crypto';
import { z } from 'zod';

/** Takes one message from the bank. False if its body is not one that the network accepts. */
export type Handler = (body: unknown) => boolean;

/** Those that the bank's messages have in common. */
export const FIELDS = {
  msgId: z.string().regex(/^M[A-Z]{2}[B-F]\d{3}[a-zA-Z\d]{28}$/),
  endToEndId: z.string().regex(/^E[A-Z]{2}[B-F]\d{17}[a-zA-Z\d]{14}$/),
};
export const required = z.string().min(1);
export const optional = required.optional();
export const amount = z.string().regex(/^\d+$/).transform(Number);
export const reason = z.string().max(140).optional();

export function handler<Shape extends z.ZodRawShape>(
  shape: Shape,
  take: (body: z.output<z.ZodObject<Shape>>) => unknown,
): Handler {
  const schema = z.object(shape);
  return (body) => {
    const parsed = schema.safeParse(body);
    if (parsed.success) take(parsed.data);
    return parsed.success;
  };
}

export const randomText = (length: number): string => randomUUID().replaceAll('-', '').slice(-length);

export const newMessageId = (): string => `MPIUMOA${randomText(28)}`;

export const newEndToEndId = (memberCode: string, now: Date): string =>
  `E${memberCode}${now.toISOString().replace(/\D/g, '').slice(0, 14)}${randomText(14).toUpperCase()}`;
