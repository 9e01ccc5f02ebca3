import { FlashList, type FlashListRef } from '@shopify/flash-list';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { ProviderCredit } from '@/components/layout/provider-credit';
import { ScenePicture } from '@/components/layout/scene-picture';
import { EmptyState } from '@/components/ui/empty-state';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { useFormatter } from '@/hooks/use-formatter';
import type { Forecast } from '@/services/forecast/forecast';
import { buildForecastList, type ForecastListItem } from '@/services/forecast/forecast-list';
import { useNow } from '@/stores/device-store';

import { ForecastListRow } from './forecast-list-row';

const SECTIONS = ['hours', 'days'] as const;

/** The heading, column labels and seven closed rows at the default font size. */
const WEEK_HEIGHT = 470;

type Section = (typeof SECTIONS)[number];

/**
 * Fills the list's height below the week, so that the week can scroll to the top. It belongs to the
 * last item, because `scrollToIndex` never scrolls into a `ListFooterComponent`.
 */
function WeekFooter({ listHeight }: { listHeight: number }): ReactElement {
  const { t } = useFormatter();
  return (
    <View className="px-6 pt-3" style={{ minHeight: Math.max(0, listHeight - WEEK_HEIGHT) }}>
      <Text variant="caption" className="text-center">
        {t('forecast.dayHint')}
      </Text>
      <ProviderCredit />
    </View>
  );
}

interface ForecastListProps {
  forecast: Forecast;
  isRefreshing: boolean;
  onRefresh: () => void;
}

export function ForecastList({
  forecast,
  isRefreshing,
  onRefresh,
}: ForecastListProps): ReactElement {
  const { t } = useFormatter();
  const now = useNow();
  const items = useMemo(() => buildForecastList(forecast, now), [forecast, now]);
  const listRef = useRef<FlashListRef<ForecastListItem>>(null);
  const [section, setSection] = useState<Section>('hours');
  const [expandedKey, setExpandedKey] = useState<string | null>(null);
  const [listHeight, setListHeight] = useState(0);

  function scrollToSection(target: Section): void {
    setSection(target);
    const index = target === 'hours' ? 0 : items.findIndex((item) => item.kind === 'weekHeader');
    void listRef.current?.scrollToIndex({ index });
  }

  /** The week counts as current while any day is in view. */
  function updateSection(): void {
    const endIndex = listRef.current?.computeVisibleIndices().endIndex ?? 0;
    setSection(items[endIndex]?.kind === 'day' ? 'days' : 'hours');
  }

  if (items.length === 0) {
    return (
      <ScrollView>
        <EmptyState
          icon={ClockAlert}
          picture={<ScenePicture />}
          title={t('forecast.expired.title')}
          description={t('forecast.expired.description')}
        />
      </ScrollView>
    );
  }

  return (
    <>
      <View className="px-3 pb-1">
        <SegmentedControl
          label={t('common.tabs.forecast')}
          options={SECTIONS.map((value) => ({ value, label: t(`forecast.sections.${value}`) }))}
          value={section}
          onChange={scrollToSection}
          testID="forecast-section"
        />
      </View>
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.kind}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshing={isRefreshing}
        onRefresh={onRefresh}
        onViewableItemsChanged={updateSection}
        onLayout={({ nativeEvent }) => setListHeight(nativeEvent.layout.height)}
        renderItem={({ item, index }) => (
          <>
            <ForecastListRow
              item={item}
              forecast={forecast}
              isExpanded={item.key === expandedKey}
              onToggle={() => setExpandedKey(item.key === expandedKey ? null : item.key)}
            />
            {index === items.length - 1 && <WeekFooter listHeight={listHeight} />}
          </>
        )}
      />
    </>
  );
}
