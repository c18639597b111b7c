import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Layout';
import { useUi } from '@/components/UiContext';
import { useAnnouncement } from '@/components/useAnnouncement';
import { colors, minHeights, radii } from '@/constants/theme';

/** Fits both buttons and a value such as "22.5 lb". A wrapping row stacks steppers that are narrower. */
const MIN_WIDTH = 150;

interface StepperProps {
  decreaseLabel: string;
  increaseLabel: string;
  /** The value as a screen reader announces it after a step. */
  valueText: string;
  onStep: (direction: -1 | 1) => void;
  /** The value. */
  children: ReactNode;
}

/** Grows to fill the `Row` that holds it. */
export function Stepper({
  decreaseLabel,
  increaseLabel,
  valueText,
  onStep,
  children,
}: StepperProps): ReactElement {
  const { haptics, fontScale } = useUi();
  const [hasStepped, setHasStepped] = useState(false);
  useAnnouncement(hasStepped ? valueText : null);

  function applyStep(direction: -1 | 1): void {
    haptics.playSelection();
    setHasStepped(true);
    onStep(direction);
  }

  return (
    <Row gap="none" style={[styles.stepper, { flexBasis: MIN_WIDTH * fontScale }]}>
      <IconButton variant="plain" icon="minus" label={decreaseLabel} onPress={() => applyStep(-1)} />
      <Column fills>{children}</Column>
      <IconButton variant="plain" icon="plus" label={increaseLabel} onPress={() => applyStep(1)} />
    </Row>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: minHeights.input,
    borderRadius: radii.pill,
    backgroundColor: colors.inset,
  },
});
