import { and, desc, eq, gte, inArray, isNotNull, isNull, notExists } from 'drizzle-orm';
import { createHmac } from 'node:crypto';
import type { Store } from '../context';
import { openDatabase, type Database } from '../database/connect';
import type { Settings } from '../settings';
import { devices, users } from '../store/tables/identity';
import { auditEvents } from '../store/tables/ledger';
import { secretChecks } from '../store/tables/operations';
import { openKey } from '../support/crypto';

type SecretName = (typeof secretChecks.$inferSelect)['setting'];

const DEVICES_TRIED = 100;
const PIN_SETTING_ACTIONS = ['firstSignIn', 'pinReset', 'changePin'];

const checkValueOf = (secret: string): string => createHmac('sha256', secret).update('kinkeli.check').digest('hex');

/** A spell under a wrong key may have sealed a few devices' keys, so one that opens is not proof. */
async function opensDeviceKeys(db: Database, secrets: Settings['secrets']): Promise<boolean> {
  const sealed = await db
    .select({ id: devices.id, pinKey: devices.pinKey })
    .from(devices)
    .where(isNull(devices.revoked))
    .orderBy(desc(devices.lastSeenAt))
    .limit(DEVICES_TRIED);
  const opened = sealed.filter(({ id, pinKey }) => {
    try {
      return pinKey && openKey(secrets, id, pinKey);
    } catch {
      return false;
    }
  });
  return opened.length * 2 >= sealed.length;
}

/**
 * Compares the secrets with the database's check values, which the first start records. A database of format 1 has
 * data and no check values. Its master key is tried on the devices' keys. Its pepper cannot be tried without a PIN,
 * so that stays unconfirmed until `confirmPepper`.
 */
export async function checkSecrets({
  pool,
  clock,
  settings: { secrets },
}: Store): Promise<{ wrong: SecretName[]; unconfirmed: SecretName[] }> {
  const db = openDatabase(pool);
  const given = { PIN_PEPPER: checkValueOf(secrets.pinPepper), MASTER_KEY: checkValueOf(secrets.masterKey) };

  if ((await db.$count(secretChecks)) === 0) {
    if (!(await opensDeviceKeys(db, secrets))) return { wrong: ['MASTER_KEY'], unconfirmed: [] };
    const [withPin] = await db.select({ id: users.id }).from(users).where(isNotNull(users.pinHash)).limit(1);
    const createdAt = clock.now();
    await db
      .insert(secretChecks)
      .values([
        { setting: 'MASTER_KEY', checkValue: given.MASTER_KEY, createdAt },
        { setting: 'PIN_PEPPER', checkValue: withPin ? null : given.PIN_PEPPER, createdAt },
      ])
      .onConflictDoNothing();
  }

  const stored = await db.select().from(secretChecks).orderBy(secretChecks.setting);
  const differing = stored.filter(({ setting, checkValue }) => checkValue !== given[setting]);
  return {
    wrong: differing.flatMap(({ setting, checkValue }) => (checkValue ? setting : [])),
    unconfirmed: differing.flatMap(({ setting, checkValue }) => (checkValue ? [] : setting)),
  };
}

/** Call it when a customer's PIN has matched its hash. That proves the pepper, unless the hash was made in doubt too. */
export async function confirmPepper({ pool, settings }: Store, userId: string): Promise<void> {
  const db = openDatabase(pool);
  const setSince = db
    .select()
    .from(auditEvents)
    .where(
      and(
        gte(auditEvents.createdAt, secretChecks.createdAt),
        eq(auditEvents.userId, userId),
        inArray(auditEvents.action, PIN_SETTING_ACTIONS),
      ),
    );
  await db
    .update(secretChecks)
    .set({ checkValue: checkValueOf(settings.secrets.pinPepper) })
    .where(and(eq(secretChecks.setting, 'PIN_PEPPER'), isNull(secretChecks.checkValue), notExists(setSince)));
}
