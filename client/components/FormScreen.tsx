import { useState, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardController,
  KeyboardStickyView,
  useKeyboardState,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { minHeights, spacing } from '@/constants/theme';

import { Button } from './Button';
import { StackHeader } from './Headers';
import { Row } from './Layout';
import { Footer, Screen, useContentStyle } from './Screen';

interface FormScreenProps {
  title: string;
  exit?: 'back' | 'close';
  headerAction?: ReactNode;
  /** Stays under the header while the content scrolls. */
  subheader?: ReactNode;
  footer: ReactNode;
  /** False for a form with one text input, where Next would do nothing. */
  hasSeveralInputs?: boolean;
  scrollRef?: ComponentProps<typeof KeyboardAwareScrollView>['ref'];
  children: ReactNode;
}

/** The iOS number pads have no return key, so the form supplies Next and Done. */
function KeyboardActions({ hasNext }: { hasNext: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  if (!isKeyboardVisible) return null;
  return (
    <Row justify={hasNext ? 'space-between' : 'flex-end'} style={styles.keyboardActions}>
      {hasNext && (
        <Button
          variant="link"
          size="small"
          label={t('common.next')}
          onPress={() => KeyboardController.setFocusTo('next')}
        />
      )}
      <Button
        variant="link"
        size="small"
        label={t('common.done')}
        onPress={() => void KeyboardController.dismiss()}
      />
    </Row>
  );
}

/** A screen with text inputs. The footer rides above the keyboard, and the focused input above the footer. */
export function FormScreen({
  title,
  exit = 'close',
  headerAction,
  subheader,
  footer,
  hasSeveralInputs = true,
  scrollRef,
  children,
}: FormScreenProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const contentStyle = useContentStyle({ hasFooter: true });
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Screen header={<StackHeader title={title} exit={exit} action={headerAction} />} isScrollable={false}>
      {subheader}
      <KeyboardAwareScrollView
        ref={scrollRef}
        // The extra touch target keeps a field's error line visible.
        bottomOffset={footerHeight - bottom + minHeights.touchTarget}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[contentStyle, styles.content]}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: bottom }}>
        <Footer onHeightChange={setFooterHeight}>
          <KeyboardActions hasNext={hasSeveralInputs} />
          {footer}
        </Footer>
      </KeyboardStickyView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  keyboardActions: { marginTop: -spacing.md, marginBottom: -spacing.sm },
});
