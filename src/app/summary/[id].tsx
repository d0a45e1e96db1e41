import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SummaryScreen } from '@/features/summary/screens/SummaryScreen';

export default function SummaryRoute(): ReactElement {
  return <SummaryScreen id={useLocalSearchParams<{ id: string }>().id} />;
}
