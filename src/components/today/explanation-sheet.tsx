import CloudSun from 'lucide-react-native/icons/cloud-sun';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ListGroup } from '@/components/ui/list-group';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useFormatter } from '@/hooks/use-formatter';
import type { UmbrellaAdvice } from '@/services/advice/umbrella';
import { describeExplanation } from '@/services/advice/umbrella-explanation';
import { describeHeadline, getVerdictIconId } from '@/services/advice/umbrella-headline';

import { ExplanationHourRow } from './explanation-hour-row';
import { VerdictBadge } from './verdict-badge';

function Explanation({ umbrella }: { umbrella: UmbrellaAdvice }): ReactElement {
  const formatter = useFormatter();
  const { t } = formatter;
  const { decision, hours, dryGaps, scope, rules } = describeExplanation(umbrella, formatter);
  const hourGroups = [
    { title: t('today.explanation.hours'), hours: hours.filter((hour) => !hour.isTomorrow) },
    { title: t('today.explanation.tomorrow'), hours: hours.filter((hour) => hour.isTomorrow) },
  ].filter((group) => group.hours.length > 0);

  return (
    <View testID="umbrella-explanation" className="gap-4">
      <Card className="gap-2.5">
        <View className="flex-row items-center gap-3">
          <VerdictBadge id={getVerdictIconId(umbrella)} size={32} />
          <Text variant="heading" className="flex-1">
            {describeHeadline(umbrella, formatter)}
          </Text>
        </View>
        <Text>{decision}</Text>
        {dryGaps.map((dryGap) => (
          <View key={dryGap} className="flex-row items-center gap-2.5">
            <Icon icon={CloudSun} color="dry" />
            <Text variant="detail" className="flex-1">
              {dryGap}
            </Text>
          </View>
        ))}
      </Card>
      {hourGroups.map((group) => (
        <ListGroup key={group.title} title={group.title}>
          {group.hours.map((hour) => (
            <ExplanationHourRow key={hour.time} hour={hour} />
          ))}
        </ListGroup>
      ))}
      <ListGroup title={t('today.explanation.rule')} footer={scope}>
        {rules.map(({ verdict, text }) => (
          <View key={verdict} className="flex-row items-center gap-3 px-4 py-3">
            <VerdictBadge id={verdict} size={32} />
            <Text variant="detail" className="flex-1 text-foreground">
              {text}
            </Text>
          </View>
        ))}
      </ListGroup>
    </View>
  );
}

interface ExplanationSheetProps {
  umbrella: UmbrellaAdvice;
  isOpen: boolean;
  onClose: () => void;
}

export function ExplanationSheet({
  umbrella,
  isOpen,
  onClose,
}: ExplanationSheetProps): ReactElement {
  const { t } = useFormatter();
  return (
    <Sheet title={t('today.explanation.title')} isOpen={isOpen} onClose={onClose}>
      <Explanation umbrella={umbrella} />
    </Sheet>
  );
}
