import { useTranslation } from 'react-i18next';
import { Brand } from '@/components/shell/brand';
import { Label, ListItem, ListSurface, Page, Stack } from '@/components/ui';
import manifest from '@/package.json';

const PROMISES = [
  ['noAds', 'eye-off'],
  ['notABank', 'business'],
  ['secretsStay', 'key'],
  ['yourData', 'shield-checkmark'],
] as const;

export function AboutPage() {
  const { t } = useTranslation();
  return (
    <Page title={t('places.About')}>
      <Stack gap="sm">
        <Brand />
        <Label tone="secondary">{t('about.version', { version: manifest.version })}</Label>
      </Stack>
      <ListSurface>
        {PROMISES.map(([name, icon]) => (
          <ListItem
            key={name}
            icon={icon}
            title={t(`about.${name}.title`)}
            detail={t(`about.${name}.detail`)}
          />
        ))}
      </ListSurface>
    </Page>
  );
}
