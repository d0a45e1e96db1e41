import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import credits from '@/assets/credits.json';
import { ListCard } from '@/components/ui/Card';
import { Page } from '@/components/ui/Page';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { LanguageContext } from '@/localization/useLanguage';
import { SPACE } from '@/theme/metrics';

const ASSETS = ['voice', 'music', 'fonts', 'icons'] as const;

export function CreditsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Page exit="back">
      <Text variant="display" role="heading">
        {t('pages.credits.title')}
      </Text>
      {ASSETS.map((asset) => (
        <Section key={asset} title={t(`pages.credits.${asset}`)}>
          <LanguageContext value="en">
            <ListCard inset={SPACE.lg}>
              {credits
                .filter((credit) => credit.asset === asset)
                .map(({ name, by, licence, url }) => (
                  <Row
                    key={name}
                    title={name}
                    subtitle={`${by} · ${licence}\n${url.replace('https://', '')}`}
                  />
                ))}
            </ListCard>
          </LanguageContext>
        </Section>
      ))}
    </Page>
  );
}
