import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showMessage } from 'react-native-flash-message';

import { Button } from '@/components/ui/Button';
import { Card, ListCard } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { THUMBNAIL_INSET } from '@/components/workout/Thumbnail';
import type { Day } from '@/domain/day';
import { formatDay } from '@/localization/dates';
import { usePhoneDispatch, usePhoneSelector } from '@/store/hooks';
import { selectSessions } from '@/store/selectors';
import { command, loadSessionsOn } from '@/store/workoutCommands';

import { SessionRow } from './SessionRow';

export function DaySessions({ day }: { day: Day }): ReactElement {
  const { t } = useTranslation();
  const dispatch = usePhoneDispatch();
  const sessions = usePhoneSelector(selectSessions).filter((session) => session.day === day);
  const [deletingId, setDeletingId] = useState<string | null>(null);

  useEffect(() => void dispatch(loadSessionsOn(day)), [day, dispatch]);

  function remove(id: string): void {
    dispatch(command({ type: 'delete', id }));
    setDeletingId(null);
    showMessage({ message: t('history.deleted') });
  }

  return (
    <Section title={formatDay(t, day, 'long')}>
      {sessions.length > 0 ? (
        <ListCard inset={THUMBNAIL_INSET}>
          {sessions.map((session) => (
            <SessionRow key={session.id} session={session} onDelete={() => setDeletingId(session.id)} />
          ))}
        </ListCard>
      ) : (
        <Card>
          <Text centered>{t('history.emptyDay')}</Text>
        </Card>
      )}
      {deletingId !== null && (
        <Sheet
          title={t('history.deleteTitle')}
          note={t('history.deleteNote')}
          onClose={() => setDeletingId(null)}
        >
          <Button label={t('history.delete')} tone="danger" onPress={() => remove(deletingId)} />
          <Button label={t('common.cancel')} tone="plain" onPress={() => setDeletingId(null)} />
        </Sheet>
      )}
    </Section>
  );
}
