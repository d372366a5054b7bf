import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII } from '../theme/measures';
import { createCardSurface } from '../theme/surfaces';
import { createStyleHook } from '../theme/useTheme';

/** Rows on one surface, with a separator between them. */
export function Group({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.group}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={styles.separator} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(palette => ({
  group: { ...createCardSurface(palette, RADII.group), overflow: 'hidden' },
  separator: { height: StyleSheet.hairlineWidth, backgroundColor: palette.border },
}));
