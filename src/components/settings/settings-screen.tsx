import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';

import { Screen } from '@/components/layout/screen';
import { ScreenScrollView } from '@/components/layout/screen-scroll-view';
import { NotificationSettings } from '@/components/notifications/notification-settings';
import { PlusSettings } from '@/components/plus/plus-settings';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { WidgetSettings } from '@/components/widget/widget-settings';
import { useFormatter } from '@/hooks/use-formatter';

import { DeleteDataRow } from './delete-data-row';
import { DisplaySettings } from './display-settings';

export function SettingsScreen(): ReactElement {
  const { t } = useFormatter();
  return (
    <Screen title={t('common.tabs.settings')}>
      <ScreenScrollView>
        <PlusSettings />
        <DisplaySettings />
        <NotificationSettings />
        <WidgetSettings />
        <ListGroup footer={t('settings.dataFooter')}>
          <ListRow
            icon={Info}
            label={t('settings.about.title')}
            onPress={() => router.navigate('/about')}
            testID="settings-about"
          />
          <ListRow
            icon={ShieldCheck}
            label={t('settings.privacy.title')}
            onPress={() => router.navigate('/privacy')}
            testID="settings-privacy"
          />
          <DeleteDataRow />
        </ListGroup>
      </ScreenScrollView>
    </Screen>
  );
}
