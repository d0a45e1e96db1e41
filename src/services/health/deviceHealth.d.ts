import type { HealthStore } from './healthStore';

export function createDeviceHealth(): HealthStore;
