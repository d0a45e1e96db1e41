import type { LinkTransport } from '@/runtime/ports';

export function createDeviceTransport(): LinkTransport;
