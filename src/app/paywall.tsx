import { PaywallScreen } from '@/features/paywall/screens/PaywallScreen';

export default PaywallScreen;
