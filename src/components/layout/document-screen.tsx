import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListGroup } from '@/components/ui/list-group';
import { Text } from '@/components/ui/text';
import { useGoBack } from '@/hooks/use-go-back';

import { Screen } from './screen';
import { ScreenScrollView } from './screen-scroll-view';

interface DocumentScreenProps {
  title: string;
  sections: { title: string; body: string }[];
}

/** A screen of titled paragraphs. */
export function DocumentScreen({ title, sections }: DocumentScreenProps): ReactElement {
  const goBack = useGoBack();
  return (
    <Screen title={title} onBack={goBack}>
      <ScreenScrollView>
        <ListGroup>
          {sections.map((section) => (
            <View key={section.title} className="gap-1 p-4">
              <Text role="heading" variant="heading">
                {section.title}
              </Text>
              <Text variant="detail" className="leading-[22px]">
                {section.body}
              </Text>
            </View>
          ))}
        </ListGroup>
      </ScreenScrollView>
    </Screen>
  );
}
