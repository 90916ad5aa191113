import {
  MAX_SPONSOR_PACKAGES_PER_EVENT,
  type SponsorPackage,
  type SponsorPackageInput,
} from '../../../domain/api/sponsors';
import type {AppContext, Transaction} from '../../context';
import type {Database} from '../../db/query';
import {acquireAdvisoryLock, runInTransaction} from '../../db/transaction';
import {ConflictError, requireFound, ValidationError} from '../../http/errors';
import {createEntityOnce, type IdempotencyKey} from '../../http/idempotency';
import {getEventSummary, lockEvent} from '../events/queries';
import {resetLeadAnnouncement} from '../leadSharing/queries';
import {assertChargeableAmount} from '../payments/purchases';
import {findPackage, insertPackage, listPackages, updatePackageRow} from './packageQueries';

export async function getPackage(db: Database, packageId: string): Promise<SponsorPackage> {
  return requireFound(await findPackage(db, packageId), 'This package is no longer offered.');
}

/** Serializes a package's sales and edits. A caller that also needs a purchase's lock takes that first. */
export async function lockPackage(transaction: Transaction, packageId: string): Promise<SponsorPackage> {
  await acquireAdvisoryLock(transaction, `sponsor package ${packageId}`);
  return getPackage(transaction.db, packageId);
}

export function createPackage(
  context: AppContext,
  eventId: string,
  input: SponsorPackageInput,
  idempotencyKey: IdempotencyKey | null,
): Promise<string> {
  return createEntityOnce(context, idempotencyKey, async ({db}, id) => {
    assertChargeableAmount('priceCents', input.priceCents, (await lockEvent(db, eventId)).currency);
    if ((await listPackages(db, eventId)).length >= MAX_SPONSOR_PACKAGES_PER_EVENT) {
      throw new ConflictError(
        'package_limit',
        `An event can have up to ${MAX_SPONSOR_PACKAGES_PER_EVENT} packages.`,
      );
    }
    await insertPackage(db, {...input, id, eventId});
  });
}

export function updatePackage(
  context: AppContext,
  packageId: string,
  changes: Partial<SponsorPackageInput>,
): Promise<SponsorPackage> {
  return runInTransaction(context, async transaction => {
    const {db} = transaction;
    const previous = await lockPackage(transaction, packageId);
    const {eventId, priceCents, quantity, soldCount, leadScanning} = {...previous, ...changes};
    assertChargeableAmount('priceCents', priceCents, (await getEventSummary(db, eventId)).currency);
    if (quantity !== null && quantity < soldCount) {
      throw new ValidationError({quantity: `You’ve already sold ${soldCount}. Enter at least that many.`});
    }
    if (soldCount > 0 && previous.leadScanning && !leadScanning) {
      throw new ValidationError({
        leadScanning: 'A sponsor has already paid for lead scanning in this package.',
      });
    }
    await updatePackageRow(db, packageId, changes);
    await resetLeadAnnouncement(db, eventId);
    return getPackage(db, packageId);
  });
}

/** A repeat does nothing. */
export function archivePackage(context: AppContext, packageId: string): Promise<void> {
  return runInTransaction(context, async ({db}) => {
    const sponsorPackage = await findPackage(db, packageId);
    if (sponsorPackage) {
      await updatePackageRow(db, packageId, {isArchived: true});
      await resetLeadAnnouncement(db, sponsorPackage.eventId);
    }
  });
}
