export const PRODUCT_IDS = ['monthly', 'yearly', 'lifetime'] as const;
export type ProductId = (typeof PRODUCT_IDS)[number];

/** What the store says the user owns. `expiresAt` is in epoch milliseconds, and null for lifetime. */
export type Ownership = { productId: ProductId; expiresAt: number | null };
