import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './card';
import { Text } from './text';

interface ListGroupProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

/** A card of rows with a line between each two. */
export function ListGroup({ title, footer, children }: ListGroupProps): ReactElement {
  return (
    <View className="gap-1.5">
      {title !== undefined && (
        <Text role="heading" variant="caption" className="px-4 font-semibold">
          {title}
        </Text>
      )}
      <Card className="overflow-hidden p-0">
        {Children.toArray(children).map((row, index) => (
          <Fragment key={isValidElement(row) ? row.key : index}>
            {index > 0 && <View className="ms-4 h-px bg-border" />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footer !== undefined && (
        <Text variant="caption" className="px-4">
          {footer}
        </Text>
      )}
    </View>
  );
}
