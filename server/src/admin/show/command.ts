import { compact, parseIban, tidyIdentifier } from '@kinkeli/core';
import { findByNumber } from '../../accounts/numbers';
import type { Store } from '../../context';
import { INDEX_PLANS_ONLY, inSnapshot, openDatabase } from '../../database/connect';
import { OperatorError, quoted } from '../../production/operator-error';
import { CSV_OPTION, type DeclareCommand } from '../command';
import { CUSTOMER_HELP, customersWith, findCustomer } from '../customers';
import { printSections, type Section } from '../terminal';
import { describeWholeCustomer } from './customer';
import { describePayment } from './payment';
import { readRecords } from './records';

const WHAT = `the reference of a payment, return or posting; an IBAN; or a ${CUSTOMER_HELP}`;

/** Case counts in other institutions' references. The bank's own are read out over the phone, in groups. */
async function asReference({ pool }: Store, text: string): Promise<Section[]> {
  const typed = tidyIdentifier(text);
  for (const spelling of new Set([text, typed, typed.replaceAll(' ', ''), compact(text)])) {
    const sections = describePayment(await inSnapshot(pool, (tx) => readRecords(tx, spelling), INDEX_PLANS_ONLY));
    if (sections.length > 0) return sections;
  }
  return [];
}

async function asCustomer(store: Store, text: string): Promise<Section[]> {
  const iban = parseIban(text);
  const holder = await findByNumber(openDatabase(store.pool), iban.ok ? iban.value : text);
  if (!holder && (await customersWith(store, text)).length === 0) return [];
  const user = holder?.user ?? (await findCustomer(store, text));
  return inSnapshot(store.pool, (tx) => describeWholeCustomer(store, tx, user), INDEX_PLANS_ONLY);
}

/** A posting's id may also be a customer's number, and then both are shown. */
async function show(store: Store, text: string, options: { csv?: boolean }): Promise<void> {
  const sections = [...(await asReference(store, text)), ...(await asCustomer(store, text))];
  if (sections.length > 0) return printSections(sections, options);
  const iban = parseIban(text);
  if (iban.ok) throw new OperatorError(`The bank has no account ${quoted(text)}.`);
  if (iban.error === 'IBAN_CHECK_DIGITS')
    throw new OperatorError(`${quoted(text)} is not an IBAN. Check each character.`);
  throw new OperatorError(`Nothing has ${quoted(text)}. Give ${WHAT}.`);
}

export const showCommand: DeclareCommand = (program, { withStore }) =>
  program
    .command('show')
    .description('show a payment, with its parties and steps, or a customer, with all that a call may be about')
    .argument('<what...>', WHAT)
    .option(...CSV_OPTION)
    .action((words: string[], options: { csv?: boolean }) =>
      withStore((store) => show(store, words.join(' '), options)),
    );
