import type { z } from 'zod';
import { oncePer } from '../support/once-per';
import { OperatorError } from './operator-error';

export type Environment = Record<string, string | undefined>;

/** Throws an `OperatorError` that names each variable at fault. It never quotes a value, which may be a secret. */
export type Reader<T> = (environment: Environment) => T;
export type Readers<T> = { [Key in keyof T]: Reader<T[Key]> };

export const wrongSettings = (points: string[]) =>
  new OperatorError('These settings are missing or wrong. server/.env.example explains each one.', [
    ...new Set(points),
  ]);

/** An empty variable counts as not set. */
export const variable =
  <T>(name: string, schema: z.ZodType<T>): Reader<T> =>
  (environment) => {
    const text = environment[name]?.trim() || undefined;
    const read = schema.safeParse(text);
    if (read.success) return read.data;
    throw wrongSettings(text ? read.error.issues.map(({ message }) => `${name}: ${message}`) : [`${name}: not set`]);
  };

/** `faultOf` judges the values together, once each is right by itself. */
export const group =
  <T>(readers: Readers<T>, faultOf?: (values: T) => string | false | undefined): Reader<T> =>
  (environment) => {
    const values = {} as T;
    const points: string[] = [];
    for (const key in readers) {
      try {
        values[key] = readers[key](environment);
      } catch (error) {
        if (!(error instanceof OperatorError)) throw error;
        points.push(...error.points);
      }
    }
    if (points.length > 0) throw wrongSettings(points);
    const fault = faultOf?.(values);
    if (fault) throw wrongSettings([fault]);
    return values;
  };

/** Reads each value when it is first used, so that the others need not be set. */
export function onDemand<T>(readers: Readers<T>, environment: Environment): T {
  const values = {} as T;
  for (const key in readers) {
    const read = oncePer(readers[key]);
    Object.defineProperty(values, key, { get: () => read(environment) });
  }
  return values;
}
