import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Inline } from '@/components/ui/Inline';
import { Text } from '@/components/ui/Text';
import { COURSES, FREE_COURSE } from '@/data/courses';
import { MOVE_IDS } from '@/domain/moveId';
import { SPACE } from '@/theme/metrics';

export function Benefits(): ReactElement {
  const { t } = useTranslation();
  const benefits = [
    t('paywall.moves', { count: MOVE_IDS.length }),
    t('paywall.offline'),
    t('paywall.staysFree', { title: t(`courses.${FREE_COURSE.id}.title`) }),
  ];
  return (
    <View style={styles.benefits}>
      <Text variant="title" size={30} role="heading" style={styles.title}>
        {t('paywall.title', { count: COURSES.length })}
      </Text>
      {benefits.map((benefit) => (
        <Inline key={benefit}>
          <Icon icon={Check} size={18} color="accent" />
          <Text style={styles.words}>{benefit}</Text>
        </Inline>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  benefits: { gap: SPACE.xs, paddingHorizontal: SPACE.xs },
  title: { marginBottom: SPACE.xs },
  words: { flex: 1 },
});
