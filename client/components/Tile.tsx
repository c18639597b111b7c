import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Card } from './Card';
import { Figure } from './Figure';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Touchable } from './Touchable';

interface TileProps {
  label: string;
  /** Null shows a dash. */
  value: string | null;
  unit?: string;
  caption: string;
  /** `add` shows a plus; `open` shows a chevron. */
  action: 'add' | 'open';
  accessibleName?: string;
  onPress: () => void;
}

/** One of the half-width figures on Profile. */
export function Tile({
  label,
  value,
  unit,
  caption,
  action,
  accessibleName,
  onPress,
}: TileProps): ReactElement {
  return (
    <Touchable aria-label={accessibleName} onPress={onPress} style={styles.tile}>
      <Card style={styles.card}>
        <Row justify="space-between">
          <AppText variant="label">{label}</AppText>
          <Icon
            name={action === 'add' ? 'plus-circle' : 'chevron-right'}
            size={20}
            color={action === 'add' ? 'accentText' : 'textSecondary'}
          />
        </Row>
        {value === null ? <Figure value="–" /> : <Figure value={value} unit={unit} />}
        <AppText variant="caption">{caption}</AppText>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
  card: { flexGrow: 1, gap: 2 },
});
