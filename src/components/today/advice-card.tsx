import Binoculars from 'lucide-react-native/icons/binoculars';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { OutfitIcon } from '@/components/icons/outfit-icon';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useFormatter } from '@/hooks/use-formatter';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import type { Formatter } from '@/lib/formatter';
import type { Advice } from '@/services/advice/advice';
import { describeCaution } from '@/services/advice/cautions';
import { describeOutfit } from '@/services/advice/outfit';
import type { RainChanceBar } from '@/services/advice/rain-chance-bars';
import { describeSpoiler, repeatsReason } from '@/services/advice/sky-spoiler';
import { describeHeadline, getVerdictIconId } from '@/services/advice/umbrella-headline';
import { describeReason } from '@/services/advice/umbrella-reason';

import { BarChart, type Bar } from './bar-chart';
import { ExplanationSheet } from './explanation-sheet';
import { VerdictBadge } from './verdict-badge';

const BAR_TONES = { take: 'strong', maybe: 'weak', none: 'dry', unknown: 'unknown' } as const;
/** The height of an hour that calls for an umbrella but has no probability. */
const UNQUANTIFIED_PERCENT = 50;
/** With fewer hours left, the nowcast's chart shows the same time in more detail. */
const MIN_BAR_COUNT = 3;

function toBar({ time, probability, level }: RainChanceBar, formatter: Formatter): Bar {
  const percent = probability ?? (level === 'take' ? UNQUANTIFIED_PERCENT : 0);
  const label = level === 'none' ? undefined : formatter.formatPercent(probability);
  return { time, fraction: percent / 100, tone: BAR_TONES[level], label };
}

function AdviceLine(props: { icon: ReactNode; text: string; testID: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-2.5">
      <View className="min-h-6 w-7 items-center justify-center">{props.icon}</View>
      <Text testID={props.testID} className="flex-1">
        {props.text}
      </Text>
    </View>
  );
}

function VerdictText(props: {
  headline: string;
  reason: string;
  className?: string;
}): ReactElement {
  return (
    <View className={props.className}>
      <Text variant="headline" maxFontSizeMultiplier={1.6} testID="umbrella-headline">
        {props.headline}
      </Text>
      <Text variant="detail" maxFontSizeMultiplier={1.8} testID="umbrella-reason">
        {props.reason}
      </Text>
    </View>
  );
}

interface AdviceCardProps {
  advice: Advice;
  isRefreshing: boolean;
  onRefresh: () => void;
}

export function AdviceCard({ advice, isRefreshing, onRefresh }: AdviceCardProps): ReactElement {
  const { umbrella, rainChanceBars, cautions, outfit } = advice;
  const spoiler =
    advice.spoiler && !repeatsReason(advice.spoiler, umbrella) ? advice.spoiler : null;
  const formatter = useFormatter();
  const isLargeText = useIsLargeText();
  const [isExplaining, setIsExplaining] = useState(false);
  const hasVerdict = umbrella.verdict !== null;
  const formatHour = (instant: number): string =>
    formatter.formatHour(instant, umbrella.window.utcOffsets);
  const headline = describeHeadline(umbrella, formatter);
  const reason = describeReason(umbrella, formatter);
  const spokenLabel = [
    headline,
    reason,
    ...rainChanceBars.map(
      (bar) => `${formatHour(bar.time)}, ${formatter.formatPercent(bar.probability)}`,
    ),
  ].join('. ');

  return (
    <Card className="p-0">
      <Pressable
        role="button"
        accessible={hasVerdict}
        aria-label={hasVerdict ? spokenLabel : undefined}
        accessibilityHint={hasVerdict ? formatter.t('today.explainHint') : undefined}
        disabled={!hasVerdict}
        onPress={() => setIsExplaining(true)}
        testID="advice-card"
        className="gap-3 p-4 pb-3 active:opacity-70"
      >
        <View className="flex-row items-center justify-between gap-3">
          <VerdictBadge id={getVerdictIconId(umbrella)} size={50} />
          {!isLargeText && <VerdictText headline={headline} reason={reason} className="flex-1" />}
          {hasVerdict && (
            <View className="-ms-2 -me-1">
              <Icon icon={ChevronRight} isDirectional />
            </View>
          )}
        </View>
        {isLargeText && <VerdictText headline={headline} reason={reason} />}
        {hasVerdict && rainChanceBars.length >= MIN_BAR_COUNT && (
          <BarChart
            bars={rainChanceBars.map((bar) => toBar(bar, formatter))}
            maxHeight={42}
            endsAt={umbrella.window.endsAt}
            formatLabel={formatHour}
          />
        )}
      </Pressable>
      {!hasVerdict && (
        <Button
          label={formatter.t('forecast.refresh')}
          isBusy={isRefreshing}
          onPress={onRefresh}
          className="mx-4 mb-4"
        />
      )}
      {(outfit !== null || spoiler !== null || cautions.length > 0) && (
        <View className="mx-4 gap-1.5 border-t border-border py-3">
          {outfit && (
            <AdviceLine
              icon={<OutfitIcon outfit={outfit.outfit} size={28} />}
              text={describeOutfit(outfit, formatter)}
              testID="outfit-cue"
            />
          )}
          {spoiler && (
            <AdviceLine
              icon={<Icon icon={Binoculars} color="primary" />}
              text={describeSpoiler(spoiler, formatter)}
              testID="sky-spoiler"
            />
          )}
          {cautions.map((caution) => (
            <AdviceLine
              key={caution}
              icon={<Icon icon={TriangleAlert} color="warning" />}
              text={describeCaution(caution, formatter)}
              testID={`caution-${caution}`}
            />
          ))}
        </View>
      )}
      <ExplanationSheet
        umbrella={umbrella}
        isOpen={isExplaining}
        onClose={() => setIsExplaining(false)}
      />
    </Card>
  );
}
