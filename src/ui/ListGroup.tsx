import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { cx } from 'tailwind-variants';

import { SURFACE_CLASS_NAME } from './Card';

export function Separator(): ReactNode {
  return <View className="h-px bg-border" />;
}

/** A card of rows with separators between them. */
export function ListGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <View className={cx('rounded-card px-card', SURFACE_CLASS_NAME)}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Separator />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}
