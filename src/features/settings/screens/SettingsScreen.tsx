import { router } from 'expo-router';
import Award from 'lucide-react-native/icons/award';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import FileText from 'lucide-react-native/icons/file-text';
import Info from 'lucide-react-native/icons/info';
import Music from 'lucide-react-native/icons/music';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Vibrate from 'lucide-react-native/icons/vibrate';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListCard } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { TabScreen } from '@/components/ui/TabScreen';
import { Text } from '@/components/ui/Text';
import { APP_VERSION } from '@/services/appVersion';
import { usePhoneSelector } from '@/store/hooks';

import { GoalRow } from '../components/GoalRow';
import { HealthAccessRow } from '../components/HealthAccessRow';
import { Purchases } from '../components/Purchases';
import { SwitchRow } from '../components/SwitchRow';
import { VoicePicker } from '../components/VoicePicker';
import { VolumeSlider } from '../components/VolumeSlider';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const musicOn = usePhoneSelector((state) => state.settings.musicOn);
  return (
    <TabScreen title={t('tabs.settings')}>
      <Section title={t('settings.workouts')}>
        <ListCard>
          <VoicePicker />
          <View>
            <SwitchRow setting="musicOn" icon={Music} title={t('settings.music')} />
            {musicOn && <VolumeSlider />}
          </View>
          <SwitchRow setting="vibrationOn" icon={Vibrate} title={t('settings.vibration')} />
          <GoalRow />
        </ListCard>
      </Section>
      <Section title={t('settings.healthAndPrivacy')}>
        <ListCard>
          <HealthAccessRow />
          <SwitchRow
            setting="shareUsage"
            icon={ChartNoAxesColumn}
            title={t('settings.usage')}
            subtitle={t('settings.usageNote')}
          />
        </ListCard>
      </Section>
      <Section title={t('settings.purchases')}>
        <Purchases />
      </Section>
      <Section title={t('settings.about')}>
        <ListCard>
          <Row icon={Info} title={t('notice.title')} leadsOn onPress={() => router.navigate('/notice')} />
          <Row
            icon={FileText}
            title={t('pages.terms.title')}
            leadsOn
            onPress={() => router.navigate('/terms')}
          />
          <Row
            icon={ShieldCheck}
            title={t('pages.privacy.title')}
            leadsOn
            onPress={() => router.navigate('/privacy')}
          />
          <Row
            icon={Award}
            title={t('pages.credits.title')}
            leadsOn
            onPress={() => router.navigate('/credits')}
          />
        </ListCard>
      </Section>
      <Text variant="small" centered>
        {t('settings.version', { version: APP_VERSION })}
      </Text>
    </TabScreen>
  );
}
