import type { Course } from './course';
import { DAY_MS } from './day';

export const PRODUCT_IDS = ['monthly', 'yearly', 'lifetime'] as const;
export type ProductId = (typeof PRODUCT_IDS)[number];

/** What the store says the user owns. `expiresAt` is in epoch milliseconds, and null for lifetime. */
export type Ownership = { productId: ProductId; expiresAt: number | null };

/** The store's last answer, and when it was given. */
export type Entitlement = { ownership: Ownership | null; checkedAt: number };

/** How long a store answer outranks the date it carries: a subscription in its grace period is past that date. */
const GRACE_ALLOWANCE_MS = DAY_MS;

/** When full access ends: 0 without any, null if it never does. */
export function accessEndOf(entitlement: Entitlement | null): number | null {
  if (!entitlement?.ownership) return 0;
  const { expiresAt } = entitlement.ownership;
  if (expiresAt === null) return null;
  return expiresAt > entitlement.checkedAt ? expiresAt : entitlement.checkedAt + GRACE_ALLOWANCE_MS;
}

export function hasFullAccess(accessEnd: number | null, wallMs: number): boolean {
  return accessEnd === null || wallMs < accessEnd;
}

export function canPlay(course: Pick<Course, 'isFree'>, fullAccess: boolean): boolean {
  return course.isFree || fullAccess;
}
