import Languages from 'lucide-react-native/icons/languages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { LanguageContext, useLanguage } from '@/localization/useLanguage';
import { usePhoneDispatch, usePhoneSelector } from '@/store/hooks';
import { settingsChanged } from '@/store/slices';
import { RADIUS, SIZE, SPACE } from '@/theme/metrics';
import { themedStyles } from '@/theme/usePalette';

const CHOICES = ['auto', 'ja', 'en', 'zh'] as const;

export function VoicePicker(): ReactElement {
  const { t } = useTranslation();
  const dispatch = usePhoneDispatch();
  const styles = useStyles();
  const language = useLanguage();
  const chosen = usePhoneSelector((state) => state.settings.voiceLang);
  return (
    <View>
      <Row icon={Languages} title={t('settings.voice')} />
      <View role="radiogroup" aria-label={t('settings.voice')} style={styles.group}>
        {CHOICES.map((voiceLang) => (
          <Touchable
            key={voiceLang}
            role="radio"
            aria-checked={voiceLang === chosen}
            onPress={() => dispatch(settingsChanged({ voiceLang }))}
            style={[styles.choice, voiceLang === chosen && styles.chosen]}
          >
            {/* Each language is named in itself, and so in its own font. */}
            <LanguageContext value={voiceLang === 'auto' ? language : voiceLang}>
              <Text size={14} weight="SemiBold" color={voiceLang === chosen ? 'onAccent' : 'text'}>
                {voiceLang === 'auto' ? t('settings.auto') : t('settings.languageName', { lng: voiceLang })}
              </Text>
            </LanguageContext>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    group: {
      backgroundColor: palette.inset,
      borderRadius: RADIUS.md,
      flexDirection: 'row',
      flexWrap: 'wrap',
      margin: SPACE.md,
      marginTop: -SPACE.xs,
      padding: 3,
    },
    choice: {
      alignItems: 'center',
      borderRadius: RADIUS.md - 3,
      flexGrow: 1,
      justifyContent: 'center',
      minHeight: SIZE.target,
      minWidth: '25%',
      paddingHorizontal: SPACE.xs,
    },
    chosen: { backgroundColor: palette.accent },
  }),
);
