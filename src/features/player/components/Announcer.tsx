import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text } from 'react-native';

import { useAnnouncement } from '@/components/ui/useAnnouncement';
import type { Step } from '@/domain/course';
import type { Phase } from '@/domain/steps';

/** Tells a screen reader of each step, and never of each second. */
export function Announcer({ step, phase }: { step: Step; phase: Phase }): ReactElement {
  const { t } = useTranslation();
  const name = phase === 'work' ? t(`moves.${step.moveId}.name`) : t(`player.${phase}`);
  const announcement = t('player.announcement', { name, count: step.seconds });
  useAnnouncement(announcement);

  return (
    <Text role="status" style={styles.unseen}>
      {announcement}
    </Text>
  );
}

const styles = StyleSheet.create({
  unseen: { height: 1, opacity: 0, overflow: 'hidden', position: 'absolute', width: 1 },
});
