import type { ReactElement } from 'react';

import { LegalScreen } from '@/features/settings/screens/LegalScreen';

export default function PrivacyRoute(): ReactElement {
  return <LegalScreen page="privacy" />;
}
