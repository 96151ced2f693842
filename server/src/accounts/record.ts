import { sql } from 'drizzle-orm';
import { users, type UserRow } from '../identity/tables';

/** The facts that the network demands and a record may lack. */
export const CIVIL_STATUS = ['sex', 'nationality', 'birthplace', 'birthCountry'] as const;
export type CivilStatus = Pick<UserRow, (typeof CIVIL_STATUS)[number]>;

/** The facts of a record that can change, and that the network's directory holds. */
export const IDENTITY = ['name', 'birthDate', 'phone', 'city', 'idKind', 'idNumber', ...CIVIL_STATUS] as const;
export type Identity = Pick<UserRow, (typeof IDENTITY)[number]>;

/** An identity as the directory has it. A fact is null if it was never given, or if nobody knows what was. */
export type ListedIdentity = { [Fact in keyof Identity]: Identity[Fact] | null };

/** The listed facts, and the record's where none is listed. */
export const identityOf = (record: Identity, listed?: ListedIdentity | null) =>
  Object.fromEntries(IDENTITY.map((fact) => [fact, listed?.[fact] ?? record[fact]])) as Identity;

export const missingFacts = (record: CivilStatus) => CIVIL_STATUS.filter((fact) => record[fact] === null);

export const isComplete = (record: CivilStatus): boolean => missingFacts(record).length === 0;

export const identityAsJson = sql`jsonb_build_object(${sql.join(
  IDENTITY.map((fact) => sql`${fact}::text, ${users[fact]}`),
  sql`, `,
)})`;
