import { PlayerScreen } from '@/features/player/screens/PlayerScreen';

export default PlayerScreen;
