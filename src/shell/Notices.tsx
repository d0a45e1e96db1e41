import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import FlashMessage, { type MessageComponentProps } from 'react-native-flash-message';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { usePhoneDispatch, usePhoneSelector } from '@/store/hooks';
import { dismissTrouble } from '@/store/workoutCommands';

const TOAST_MS = 4000;

function Toast({ message }: MessageComponentProps): ReactElement {
  return <Banner floating icon={Info} text={message.message} />;
}

/** Over every screen: short notices that pass, and troubles that stay until they end or are put away. */
export function Notices(): ReactElement {
  const { t } = useTranslation();
  const dispatch = usePhoneDispatch();
  const trouble = usePhoneSelector((state) => state.workouts.troubles[0]);
  return (
    <>
      <View style={[styles.top, styles.untouchable]}>
        <FlashMessage position="top" duration={TOAST_MS} animated={false} MessageComponent={Toast} />
      </View>
      {trouble && (
        <View style={styles.top}>
          <Banner floating icon={TriangleAlert} text={t(`troubles.${trouble}`)}>
            <Button label={t('common.ok')} tone="soft" onPress={() => dispatch(dismissTrouble(trouble))} />
          </Banner>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  top: { left: 0, position: 'absolute', right: 0, top: 0 },
  untouchable: { pointerEvents: 'none' },
});
