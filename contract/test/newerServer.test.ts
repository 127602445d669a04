import { expect, test } from 'vitest';
import { auditRecord } from '../audit';
import { entryVersion } from '../diary';
import { notificationSettings } from '../notifications';
import { serverStatus } from '../status';

test('an answer stays readable when a newer server adds to a list of words', () => {
    const settings = { diary_entry: false, birthday: true };
    expect(notificationSettings.parse(settings)).toEqual(settings);
    expect(serverStatus.shape.warnings.parse(['fan_stopped', 'no_relay'])).toEqual(['unknown', 'no_relay']);
    expect(entryVersion.shape.change.parse('retimed')).toBe('edited');
    const logged = auditRecord.pick({ action: true, details: true });
    expect(logged.parse({ action: 'renamed', details: { count: 2 } })).toEqual({
        action: 'unknown',
        details: { count: 2 },
    });
});
