import * as ImagePicker from 'expo-image-picker';
import * as Notifications from 'expo-notifications';
import { photoPicker } from '../../src/services/device/photo-picker';
import { reminders } from '../../src/services/device/reminders';

jest.mock('expo-image-picker', () => ({
  getCameraPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  SchedulableTriggerInputTypes: {},
  cancelAllScheduledNotificationsAsync: jest.fn(),
  getPermissionsAsync: async () => ({ granted: true }),
  requestPermissionsAsync: async () => ({ granted: true }),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: () => Promise.reject(new Error('channel provider is missing')),
  setNotificationHandler: jest.fn(),
}));

const imagePicker = jest.mocked(ImagePicker);

describe('a camera permission that the system reports as denied', () => {
  it.each([
    ['undetermined', 'a one-time grant expired', { granted: true, canAskAgain: true }],
    ['denied', 'the user refused once', { granted: false, canAskAgain: true }],
    ['denied', 'Settings revoked a grant', { granted: true, canAskAgain: false }],
  ])('is %s after %s', async (expectedState, _cause, { granted, canAskAgain }) => {
    imagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted });
    await photoPicker.requestCameraPermission();

    imagePicker.getCameraPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain });

    expect(await photoPicker.getCameraPermission()).toBe(expectedState);
  });
});

describe('the gallery', () => {
  it('opens without a permission request', async () => {
    imagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///a.jpg' }] });

    expect(await photoPicker.pickPhotos('gallery', 1)).toEqual(['file:///a.jpg']);
  });

  it('rejects while an earlier launch has not settled', async () => {
    let settleLaunch;
    imagePicker.launchImageLibraryAsync.mockReturnValue(
      new Promise((resolve) => (settleLaunch = resolve)),
    );
    const firstLaunch = photoPicker.pickPhotos('gallery', 1);

    await expect(photoPicker.pickPhotos('gallery', 1)).rejects.toThrow('launch is pending');

    settleLaunch({ assets: null });
    await firstLaunch;
  });
});

describe('where creating a notification channel fails', () => {
  it('requests the permission', async () => {
    expect(await reminders.requestPermission('배출일 알림')).toBe(true);
  });

  it('schedules the reminders', async () => {
    const reminder = { id: 'order-1', title: '소파', body: '내일 배출', date: new Date(0) };

    await reminders.replaceReminders('배출일 알림', [reminder]);

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith(
      expect.objectContaining({ identifier: 'order-1' }),
    );
  });
});
