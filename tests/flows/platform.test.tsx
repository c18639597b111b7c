import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Modal, Platform } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { describePlatform } from '../device/platforms';
import { confirmDialog, pressButton } from '../support/controls';
import { renderApp } from '../support/renderApp';

function getAnnouncements() {
  const announce =
    Platform.OS === 'ios'
      ? AccessibilityInfo.announceForAccessibilityWithOptions
      : AccessibilityInfo.announceForAccessibility;
  return announce.mock.calls.map(([text]) => text);
}

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.restoreAllMocks());

describe('error boundary', () => {
  /** Settings reads `appVersion` while it renders. */
  async function crashSettings(app) {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    Object.defineProperty(app.services.system, 'appVersion', {
      get: () => {
        throw new Error('Injected render failure');
      },
    });
    await pressButton(app, 'Settings');
  }

  it('shows a message when a screen throws while rendering', async () => {
    await crashSettings(await renderApp());
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });

  it('returns to Profile with the saved data on Retry', async () => {
    const app = await renderApp();
    await pressButton(app, 'Mark done');
    await crashSettings(app);
    await pressButton(app, 'Retry');
    expect(screen.getByText('Next workout · Day 2')).toBeOnTheScreen();
  });

  it('does not reopen Program Setup on Retry after a first launch that started a program', async () => {
    const app = await renderApp({ scenario: null });
    await pressButton(app, 'Accept');
    await pressButton(app, 'Start');
    await crashSettings(app);
    await pressButton(app, 'Retry');
    expect(screen.queryByText('Choose your schedule')).toBeNull();
  });
});

describe('screen reader', () => {
  it('announces a toast', async () => {
    const app = await renderApp();
    await pressButton(app, 'Mark done');
    expect(getAnnouncements()).toEqual(['Total Synergistics logged']);
  });

  it('announces the same error again when a second save fails', async () => {
    const app = await renderApp();
    await pressButton(app, 'Log next workout');
    app.fakes.faults.setStorageFull(true);
    await pressButton(app, 'Save');
    await pressButton(app, 'Save');
    expect(getAnnouncements()).toHaveLength(2);
  });

  it("announces a field's error", async () => {
    const app = await renderApp({ scenario: 'no-program' });
    await pressButton(app, 'Choose a schedule');
    await pressButton(app, /Start at/);
    await app.user.paste(screen.getByLabelText('Day'), '91');
    expect(getAnnouncements()).toEqual(['This schedule has 90 days']);
  });
});

describe('return key', () => {
  async function findWaistField(decimalSeparator) {
    const app = await renderApp();
    app.fakes.locale.updateLocale({ decimalSeparator });
    await app.enterForeground();
    await pressButton(app, /Add your measurements/);
    return screen.findByLabelText('Waist');
  }

  it('moves to the next field in a region with a decimal comma', async () => {
    fireEvent(await findWaistField(','), 'submitEditing');
    expect(KeyboardController.setFocusTo).toHaveBeenCalledWith('next');
  });

  describePlatform('ios', () => {
    it('has no type on the decimal pad, where one would add a second toolbar', async () => {
      expect(await findWaistField('.')).not.toHaveProp('returnKeyType');
    });
  });
});

describe('dialog', () => {
  async function openStartOverDialog() {
    const app = await renderApp();
    await pressButton(app, 'Settings');
    await pressButton(app, /Start Over/);
    return app;
  }

  function isTouchBlocked() {
    return screen.queryByTestId('touch-blocker', { includeHiddenElements: true }) !== null;
  }

  it('cancels on Android Back', async () => {
    const app = await openStartOverDialog();
    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
    await app.advanceClock(150);
    expect(screen.queryByTestId('confirm-dialog')).toBeNull();
    expect(app.fakes.sql.selectRows('select status from programs')).toEqual([{ status: 'active' }]);
  });

  it('blocks touches only for a moment after it opens', async () => {
    const app = await openStartOverDialog();
    expect(isTouchBlocked()).toBe(true);
    await app.advanceClock(300);
    expect(isTouchBlocked()).toBe(false);
  });

  it('blocks touches only for a moment after it closes', async () => {
    const app = await openStartOverDialog();
    await confirmDialog(app, 'Cancel');
    expect(isTouchBlocked()).toBe(true);
    await app.advanceClock(300);
    expect(isTouchBlocked()).toBe(false);
  });
});
