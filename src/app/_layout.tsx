import { CrashScreen } from '@/shell/CrashScreen';
import { RootStack } from '@/shell/RootStack';

export const ErrorBoundary = CrashScreen;

export default RootStack;
