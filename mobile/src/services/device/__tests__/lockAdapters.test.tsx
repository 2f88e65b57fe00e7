import { authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';
import { deviceLocalAuthentication } from '../localAuthentication';
import { deviceScreenPrivacy } from '../screenPrivacy';

jest.mock('expo-local-authentication', () => ({
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
  SecurityLevel: { NONE: 0 },
}));
jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));

const PASSCODE_ONLY_LEVEL = 1;

describe('the local authentication adapter', () => {
  beforeEach(() => getEnrolledLevelAsync.mockResolvedValue(PASSCODE_ONLY_LEVEL));

  it('keeps the default passcode fallback and security level', async () => {
    authenticateAsync.mockResolvedValue({ success: true });

    expect(await deviceLocalAuthentication.authenticate('Unlock')).toBe('success');
    expect(authenticateAsync).toHaveBeenLastCalledWith({ promptMessage: 'Unlock' });
  });

  it.each([
    ['user_cancel', 'cancelled'],
    ['lockout', 'lockedOut'],
    ['not_enrolled', 'failed'],
    ['unknown: -1000, error', 'failed'],
  ])('maps the error "%s" to "%s"', async (error, expected) => {
    authenticateAsync.mockResolvedValue({ success: false, error });

    expect(await deviceLocalAuthentication.authenticate('Unlock')).toBe(expected);
  });

  it('reports a phone without a passcode', async () => {
    getEnrolledLevelAsync.mockResolvedValue(0);

    expect(await deviceLocalAuthentication.authenticate('Unlock')).toBe('noPasscode');
  });
});

describe('the screen privacy adapter', () => {
  it('calls only the API of the current platform', async () => {
    await deviceScreenPrivacy.setEnabled(true);

    expect(enableAppSwitcherProtectionAsync).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
    expect(preventScreenCaptureAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
  });
});
