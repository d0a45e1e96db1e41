import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Stage } from '@/components/workout/Stage';
import { Thumbnail } from '@/components/workout/Thumbnail';
import { MOVES } from '@/data/moves';
import type { MoveId } from '@/domain/moveId';
import { RADIUS, SPACE } from '@/theme/metrics';

type Props = { moveId: MoveId; onShow: (moveId: MoveId | null) => void };

export function MoveSheet({ moveId, onShow }: Props): ReactElement {
  const { t } = useTranslation();
  const { easier } = MOVES[moveId];
  return (
    <Sheet title={t(`moves.${moveId}.name`)} note={t(`moves.${moveId}.setup`)} onClose={() => onShow(null)}>
      <Stage cast={[{ figureId: moveId, motion: 'demonstration' }]} style={styles.stage} />
      <Section title={t('course.tip')}>
        <Text variant="heading" style={styles.tip}>
          {t(`moves.${moveId}.tip`)}
        </Text>
      </Section>
      {easier && (
        <Section title={t('course.easier')}>
          <ListCard>
            <Row
              picture={<Thumbnail figureId={easier} />}
              title={t(`moves.${easier}.name`)}
              leadsOn
              onPress={() => onShow(easier)}
            />
          </ListCard>
        </Section>
      )}
      <Button label={t('common.close')} tone="secondary" onPress={() => onShow(null)} style={styles.close} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  stage: { borderRadius: RADIUS.lg, height: 270 },
  tip: { paddingHorizontal: SPACE.xs },
  close: { marginTop: SPACE.sm },
});
