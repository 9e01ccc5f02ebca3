import Constants from 'expo-constants';
import { Image } from 'expo-image';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { Linking, View } from 'react-native';

import { Screen } from '@/components/layout/screen';
import { ScreenScrollView } from '@/components/layout/screen-scroll-view';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { CAMS_URL, DATA_LICENCE_URL, GEONAMES_URL, OPEN_METEO_URL } from '@/constants/links';
import { useFormatter } from '@/hooks/use-formatter';
import { useGoBack } from '@/hooks/use-go-back';

const CREDITS = [
  { key: 'weather', name: 'Open-Meteo.com', url: OPEN_METEO_URL },
  { key: 'airQuality', name: 'Copernicus CAMS ENSEMBLE', url: CAMS_URL },
  { key: 'places', name: 'GeoNames', url: GEONAMES_URL },
  { key: 'licence', name: 'CC BY 4.0', url: DATA_LICENCE_URL },
] as const;

export function AboutScreen(): ReactElement {
  const { t } = useFormatter();
  const goBack = useGoBack();
  return (
    <Screen title={t('settings.about.title')} onBack={goBack}>
      <ScreenScrollView>
        <View className="items-center gap-0.5 py-2">
          <Image
            source={require('../../../assets/brand/splash.png')}
            style={{ width: 104, height: 104, marginBottom: 8 }}
          />
          <Text variant="headline">Skysill</Text>
          <Text variant="detail">
            {t('settings.about.version', { version: Constants.expoConfig?.version })}
          </Text>
        </View>
        <Card className="gap-1">
          <Text variant="heading">{t('common.planningNotice')}</Text>
          <Text variant="detail">{t('settings.about.officialWarnings')}</Text>
        </Card>
        <ListGroup title={t('settings.about.creditsTitle')} footer={t('settings.about.modified')}>
          {CREDITS.map(({ key, name, url }) => (
            <ListRow
              key={key}
              role="link"
              label={name}
              description={t(`settings.about.credits.${key}`)}
              accessory={<Icon icon={ExternalLink} size={18} isDirectional />}
              onPress={() => void Linking.openURL(url)}
            />
          ))}
        </ListGroup>
      </ScreenScrollView>
    </Screen>
  );
}
