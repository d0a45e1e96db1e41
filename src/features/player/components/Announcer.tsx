import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Platform, StyleSheet, Text } from 'react-native';

import type { Step } from '@/domain/course';
import type { Phase } from '@/domain/steps';

/** Tells a screen reader of each step, and never of each second. */
export function Announcer({ step, phase }: { step: Step; phase: Phase }): ReactElement {
  const { t } = useTranslation();
  const name = phase === 'work' ? t(`moves.${step.moveId}.name`) : t(`player.${phase}`);
  const announcement = t('player.announcement', { name, count: step.seconds });

  useEffect(() => {
    // iOS has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);

  return (
    <Text role="status" aria-live="polite" style={styles.unseen}>
      {announcement}
    </Text>
  );
}

const styles = StyleSheet.create({
  unseen: { height: 1, opacity: 0, overflow: 'hidden', position: 'absolute', width: 1 },
});
