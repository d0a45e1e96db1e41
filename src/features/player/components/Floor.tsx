import AudioLines from 'lucide-react-native/icons/audio-lines';
import Smartphone from 'lucide-react-native/icons/smartphone';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Inline } from '@/components/ui/Inline';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { captionAt } from '@/domain/cues';
import { stepAt } from '@/domain/steps';
import type { WorkoutView } from '@/domain/workout/view';
import { lineText } from '@/localization/lineText';
import { useLanguage } from '@/localization/useLanguage';
import { LINE_LENGTHS } from '@/services/audio/lineLengths';
import { usePhoneDispatch, usePhoneSelector } from '@/store/hooks';
import { selectVoiceLanguage } from '@/store/sound';
import { command } from '@/store/workoutCommands';
import { RADIUS, SPACE } from '@/theme/metrics';
import { themedStyles } from '@/theme/usePalette';

import { MAX_TEXT_SCALE, usePlayerScale } from '../usePlayerScale';

type Props = { workout: WorkoutView };

/** What the coach says. When a clip cannot play it stands out as a banner. */
function Caption({ workout }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const voice = usePhoneSelector(selectVoiceLanguage);
  const unspoken = usePhoneSelector((state) => state.player.unspoken);
  const { kind, moveId } = stepAt(workout);
  const size = Math.max(14, Math.round((kind === 'work' ? 20 : 16) * usePlayerScale()));
  // The move's name is right above, so of its announcement only the set-up is left to read.
  const caption = captionAt(workout, LINE_LENGTHS[voice])
    .map((line) => (line === `next.${moveId}` ? t(`moves.${moveId}.setup`) : lineText(line, language)))
    .join(kind === 'work' ? t('player.lineSeparator') : ' ');
  useAnnouncement(unspoken ? caption : null);
  return (
    // Always two lines high, so that the coach does not change size with the caption.
    <Inline
      testID={unspoken ? 'voice-banner' : undefined}
      style={[styles.caption, { minHeight: size * 2.75 }, unspoken && styles.banner]}
    >
      <Icon icon={unspoken ? VolumeOff : AudioLines} color={kind === 'work' ? 'accent' : 'rest'} />
      <Text
        testID="caption"
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        variant="label"
        size={size}
        aria-live={unspoken ? 'polite' : 'off'}
        style={styles.words}
      >
        {caption}
      </Text>
    </Inline>
  );
}

export function Floor({ workout }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = usePhoneDispatch();
  const styles = useStyles();
  const { id, role } = workout;
  useAnnouncement(role === 'linkLost' ? t('player.linkLost') : null);
  if (role === 'linkLost') {
    return (
      <View role="alert" style={[styles.banner, styles.lost]}>
        <Text variant="label" centered maxFontSizeMultiplier={MAX_TEXT_SCALE}>
          {t('player.linkLost')}
        </Text>
        <Text size={14} centered maxFontSizeMultiplier={MAX_TEXT_SCALE}>
          {t('player.linkLostNote')}
        </Text>
      </View>
    );
  }
  return (
    <>
      <Caption workout={workout} />
      {role === 'mirroring' && (
        <Button
          label={t('player.continueOnPhone')}
          icon={Smartphone}
          tone="raised"
          maxLabelScale={MAX_TEXT_SCALE}
          onPress={() => dispatch(command({ type: 'move', id, to: 'phone' }))}
          style={styles.takeOver}
        />
      )}
    </>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    caption: { justifyContent: 'center' },
    words: { flexShrink: 1 },
    banner: {
      backgroundColor: palette.card,
      borderColor: palette.outline,
      borderRadius: RADIUS.md,
      borderWidth: 1,
      marginTop: SPACE.xs,
      paddingHorizontal: SPACE.md,
    },
    lost: { paddingVertical: SPACE.sm },
    takeOver: { alignSelf: 'center', borderColor: palette.glassBorder, borderWidth: 1, minWidth: 220 },
  }),
);
