import { sql } from 'drizzle-orm';
import {
  CIVIL_STATUS,
  IDENTITY,
  users,
  type CivilStatus,
  type Identity,
  type ListedIdentity,
} from '../store/tables/identity';

/** The listed facts, and the record's where none is listed. */
export const identityOf = (record: Identity, listed?: ListedIdentity | null) =>
  Object.fromEntries(IDENTITY.map((fact) => [fact, listed?.[fact] ?? record[fact]])) as Identity;

export const missingFacts = (record: CivilStatus) => CIVIL_STATUS.filter((fact) => record[fact] === null);

export const isComplete = (record: CivilStatus): boolean => missingFacts(record).length === 0;

export const identityAsJson = sql`jsonb_build_object(${sql.join(
  IDENTITY.map((fact) => sql`${fact}::text, ${users[fact]}`),
  sql`, `,
)})`;
