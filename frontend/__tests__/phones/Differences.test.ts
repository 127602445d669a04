import { Platform } from 'react-native';
import { deviceName } from '../../services/account/DeviceName';
import { tray } from '../../services/notifications/NotificationTray';
import { system } from '../support/standIns/notifications';

const item = { key: 'one', title: 'New diary entry', body: 'Tap to open', data: {} };

test('a notification shows at once, on Android in a channel that was made first', async () => {
    await tray.permission();
    await tray.show(item);
    expect([system.channels, system.presented.get('one').trigger]).toEqual(
        Platform.select({ android: [['care-home'], { channelId: 'care-home' }], ios: [[], null] }),
    );
});

test('a session is named after the phone', () => {
    jest.spyOn(Platform, 'constants', 'get').mockReturnValue({ Model: 'Pixel 4a', interfaceIdiom: 'phone' });
    expect(deviceName()).toBe(Platform.select({ android: 'Pixel 4a', ios: 'iPhone' }));
});
