import { vi } from 'vitest';

/** Loads a fresh copy of an adapter over doubles of what it imports, as one launch of one device would. */
export function loadOver<Adapter>(
  doubles: Record<string, object>,
  load: () => Promise<Adapter>,
): Promise<Adapter> {
  vi.resetModules();
  for (const [path, exports] of Object.entries(doubles)) vi.doMock(path, () => exports);
  return load();
}
