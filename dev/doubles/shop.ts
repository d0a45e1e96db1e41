export type Shopper = 'pays' | 'cancels' | 'needsApproval' | 'isDeclined';

/** What App Store Connect and Play Console are set up to sell. */
export function catalogue(): Map<string, { price: string; days: number | null }> {
  return new Map([
    ['app.onemat.lifetime', { price: '¥9,800', days: null }],
    ['app.onemat.monthly', { price: '¥600', days: 30 }],
    ['app.onemat.yearly', { price: '¥3,800', days: 365 }],
  ]);
}
