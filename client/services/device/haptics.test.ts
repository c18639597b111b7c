import { impactAsync, selectionAsync } from 'expo-haptics';

import { haptics } from './haptics';

jest.mock('expo-haptics', () => ({
  ImpactFeedbackStyle: { Light: 'light' },
  impactAsync: jest.fn(),
  selectionAsync: jest.fn(),
}));

it('plays a light impact for a success', () => {
  haptics.playSuccess();
  expect(impactAsync).toHaveBeenCalledWith('light');
});

it('handles the rejection when the phone cannot vibrate', async () => {
  const feedback = { then: jest.fn() };
  selectionAsync.mockReturnValue(feedback);
  haptics.playSelection();
  await new Promise(setImmediate);
  expect(feedback.then).toHaveBeenCalledWith(expect.any(Function), expect.any(Function));
});
