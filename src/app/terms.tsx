import type { ReactElement } from 'react';

import { LegalScreen } from '@/features/settings/screens/LegalScreen';

export default function TermsRoute(): ReactElement {
  return <LegalScreen page="terms" />;
}
