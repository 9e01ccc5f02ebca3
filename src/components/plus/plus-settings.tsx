import { router } from 'expo-router';
import CreditCard from 'lucide-react-native/icons/credit-card';
import ExternalLink from 'lucide-react-native/icons/external-link';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Spinner } from '@/components/ui/spinner';
import { useBilling } from '@/hooks/use-billing';
import { useFormatter } from '@/hooks/use-formatter';
import { useServices } from '@/hooks/use-services';
import { describeEntitlement } from '@/services/billing/entitlement-text';
import { useNow } from '@/stores/device-store';
import { useEntitlement, useEntitlementStore } from '@/stores/entitlement-store';
import { showToast } from '@/stores/toast-store';

export function PlusSettings(): ReactElement {
  const { t } = useFormatter();
  const { billing } = useServices();
  const isSubscribed = useEntitlementStore((record) => record.isSubscribed);
  const { title, detail } = describeEntitlement(useEntitlement(), useNow(), t);
  const { busyAction, runAction } = useBilling((outcome) => {
    if (outcome === 'cancelled') return;
    const message = outcome === 'unlocked' ? t('plus.restored') : t(`plus.notices.${outcome}.body`);
    showToast({ message });
  });

  return (
    <ListGroup title={t('plus.name')}>
      <ListRow
        icon={Sparkles}
        label={title}
        description={detail}
        onPress={() => router.navigate('/paywall')}
        testID="settings-plus"
      />
      {isSubscribed && (
        <ListRow
          role="link"
          icon={CreditCard}
          label={t('plus.manage')}
          accessory={<Icon icon={ExternalLink} size={18} isDirectional />}
          onPress={() => void Linking.openURL(billing.manageUrl)}
          testID="settings-manage-subscription"
        />
      )}
      <ListRow
        icon={RotateCcw}
        label={t('plus.restore')}
        accessory={busyAction ? <Spinner /> : null}
        onPress={() => runAction('restore')}
        testID="settings-restore"
      />
    </ListGroup>
  );
}
