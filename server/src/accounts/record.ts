import { isNull, notInArray, or, sql } from 'drizzle-orm';
import {
  CIVIL_STATUS,
  DEMANDED_FACTS,
  IDENTITY,
  users,
  type DemandedFacts,
  type Identity,
  type ListedIdentity,
} from '../store/tables/identity';

/** The listed facts, and the record's where none is listed. */
export const identityOf = (record: Identity, listed?: ListedIdentity | null) =>
  Object.fromEntries(IDENTITY.map((fact) => [fact, listed?.[fact] ?? record[fact]])) as Identity;

/** The only identity documents that the network knows. */
const NETWORK_DOCUMENTS: Identity['idKind'][] = ['national_id', 'passport'];

export const missingFacts = (record: DemandedFacts) =>
  DEMANDED_FACTS.filter((fact) =>
    fact === 'idKind' ? !NETWORK_DOCUMENTS.includes(record.idKind) : record[fact] === null,
  );

export const isComplete = (record: DemandedFacts): boolean => missingFacts(record).length === 0;

export const isIncomplete = or(
  notInArray(users.idKind, NETWORK_DOCUMENTS),
  ...CIVIL_STATUS.map((fact) => isNull(users[fact])),
);

export const identityAsJson = sql`jsonb_build_object(${sql.join(
  IDENTITY.map((fact) => sql`${fact}::text, ${users[fact]}`),
  sql`, `,
)})`;
