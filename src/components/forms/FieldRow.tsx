import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '../Stack';
import { useFontScale } from '../textLayout';

const MIN_FIELD_WIDTH = 140;

/** Fields side by side. They stack on a narrow screen or with large text. */
export function FieldRow({ children }: { children: ReactNode }) {
  const flexBasis = MIN_FIELD_WIDTH * useFontScale();
  return (
    <Row align="flex-start" canWrap>
      {Children.map(children, (child) => (
        <View style={[styles.field, { flexBasis }]}>{child}</View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ field: { flexGrow: 1, flexShrink: 1 } });
