import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { radius } from '../../styles/tokens';
import Card from './Card';

/** A card of rows, with a hairline between each two. */
const RowGroup = ({ children }: { children: ReactNode }) => (
  <Card style={styles.group}>
    {Children.toArray(children)
      .filter(isValidElement)
      .map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
  </Card>
);

const styles = StyleSheet.create({
  group: { gap: 0, padding: 0, borderRadius: radius.group, overflow: 'hidden' },
});

export default RowGroup;
