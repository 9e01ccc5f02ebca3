import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useBilling, type BillingAction } from '@/hooks/use-billing';
import { useFormatter } from '@/hooks/use-formatter';
import { usePrice } from '@/hooks/use-price';
import { describeTimeLeft } from '@/services/billing/entitlement-text';
import type { BillingOutcome } from '@/services/billing/entitlement.service';
import { useNow } from '@/stores/device-store';
import { useEntitlement } from '@/stores/entitlement-store';

type Notice = Exclude<BillingOutcome, 'unlocked' | 'cancelled'> | 'unreachable';

const NOTICE_ICONS = { pending: Hourglass, unreachable: WifiOff };

function NoticeBanner({ notice, onRetry }: { notice: Notice; onRetry: () => void }): ReactElement {
  const { t } = useFormatter();
  const isUnreachable = notice === 'unreachable';
  const title = t(`plus.notices.${notice}.title`);
  useAnnouncement(title);
  return (
    <Banner
      testID={`paywall-${notice}`}
      icon={isUnreachable || notice === 'pending' ? NOTICE_ICONS[notice] : CircleAlert}
      title={title}
      description={t(`plus.notices.${notice}.body`)}
      action={isUnreachable ? { label: t('common.tryAgain'), onPress: onRetry } : undefined}
    />
  );
}

interface FooterLinkProps {
  label: string;
  onPress: () => void;
  isBusy?: boolean;
  testID: string;
}

function FooterLink({ label, onPress, isBusy = false, testID }: FooterLinkProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-busy={isBusy}
      onPress={onPress}
      testID={testID}
      className="min-h-11 shrink flex-row items-center gap-1.5 px-2 active:opacity-60"
    >
      {isBusy && <Spinner />}
      <Text variant="caption" className="shrink font-semibold text-primary">
        {label}
      </Text>
    </Pressable>
  );
}

/** The price, the buttons and the terms, with the store's last answer above them. */
export function PaywallOffer({ onUnlock }: { onUnlock: () => void }): ReactElement {
  const { t } = useFormatter();
  const entitlement = useEntitlement();
  const now = useNow();
  const { price, isUnreachable, retry } = usePrice();
  const [outcomeNotice, setOutcomeNotice] = useState<Notice | null>(null);
  const { busyAction, runAction } = useBilling((outcome) => {
    if (outcome === 'unlocked') onUnlock();
    else if (outcome !== 'cancelled') setOutcomeNotice(outcome);
  });

  // Once the store reports the pending payment, the notice follows the store and ends with it.
  if (outcomeNotice === 'pending' && entitlement.isPending) setOutcomeNotice(null);

  function startAction(action: BillingAction): void {
    setOutcomeNotice(null);
    runAction(action);
  }

  const pendingNotice = entitlement.isPending ? 'pending' : null;
  const notice = outcomeNotice ?? (isUnreachable ? 'unreachable' : pendingNotice);
  const canPreview = !entitlement.isPreviewUsed;
  return (
    <View className="gap-2">
      {notice && <NoticeBanner notice={notice} onRetry={retry} />}
      {entitlement.status === 'preview' && (
        <Text
          variant="detail"
          testID="preview-time-left"
          className="text-center font-semibold text-foreground"
        >
          {t('plus.previewStatus', { timeLeft: describeTimeLeft(entitlement.lapsesAt - now, t) })}
        </Text>
      )}
      <Button
        label={price === null ? t('plus.subscribe') : t('plus.subscribeFor', { price })}
        isBusy={busyAction === 'subscribe' || (price === null && !isUnreachable)}
        isDisabled={isUnreachable || entitlement.isPending}
        onPress={() => startAction('subscribe')}
        testID="subscribe"
      />
      {canPreview && (
        <Button
          variant="secondary"
          label={t('plus.startPreview')}
          isBusy={busyAction === 'preview'}
          onPress={() => startAction('preview')}
          testID="start-preview"
        />
      )}
      <View className="px-1">
        <Text variant="caption" className="text-center">
          {t('plus.renewalTerms')}
        </Text>
        {canPreview && (
          <Text variant="caption" className="text-center">
            {t('plus.previewTerms')}
          </Text>
        )}
      </View>
      <View className="-mt-2 flex-row flex-wrap justify-center">
        <FooterLink
          label={t('plus.restore')}
          isBusy={busyAction === 'restore'}
          onPress={() => startAction('restore')}
          testID="restore"
        />
        <FooterLink
          label={t('plus.terms.link')}
          onPress={() => router.navigate('/terms')}
          testID="paywall-terms"
        />
        <FooterLink
          label={t('settings.privacy.title')}
          onPress={() => router.navigate('/privacy')}
          testID="paywall-privacy"
        />
      </View>
    </View>
  );
}
