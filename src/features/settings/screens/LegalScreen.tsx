import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Page } from '@/components/ui/Page';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/theme/metrics';

export function LegalScreen({ page }: { page: 'terms' | 'privacy' }): ReactElement {
  const { t } = useTranslation();
  return (
    <Page exit="back">
      <Text variant="display" role="heading">
        {t(`pages.${page}.title`)}
      </Text>
      {t(`pages.${page}.sections`, { returnObjects: true }).map(({ heading, body }) => (
        <View key={heading} style={styles.section}>
          <Text variant="heading" role="heading" aria-level={2}>
            {heading}
          </Text>
          <Text size={16}>{body}</Text>
        </View>
      ))}
    </Page>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACE.xs, paddingTop: SPACE.sm } });
