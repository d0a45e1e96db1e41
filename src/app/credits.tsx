import { CreditsScreen } from '@/features/settings/screens/CreditsScreen';

export default CreditsScreen;
