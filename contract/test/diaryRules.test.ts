import fc from 'fast-check';
import { expect, test } from 'vitest';
import { arrivedLate, correctDeviceTime, editRight, TRAVEL_TIME } from '../diaryRules';

const NOW = Date.parse('2027-03-28T12:00:00Z');
const iso = (time) => new Date(time).toISOString();

test.each([
    ['employee', 'author', -1, 'free'],
    ['employee', 'author', 0, 'window_closed'],
    ['employee', 'other', -1, 'none'],
    ['admin', 'author', -1, 'free'],
    ['admin', 'author', 0, 'with_reason'],
    ['admin', 'other', -1, 'with_reason'],
    ['relative', 'author', -1, 'none'],
])('%s, %s, %i ms from the deadline: %s', (role, id, offset, right) => {
    const entry = { author_id: 'author', editable_until: iso(NOW), withdrawn_at: null };
    expect(editRight(entry, { id, role }, NOW + offset)).toBe(right);
    expect(editRight({ ...entry, withdrawn_at: iso(NOW) }, { id, role }, NOW + offset)).toBe('none');
});

test('both times show when they are over 15 minutes apart', () => {
    const after = (delay) => arrivedLate({ occurred_at: iso(NOW), created_at: iso(NOW + delay) });
    expect([after(900_000), after(900_001)]).toEqual([false, true]);
});

test('however wrong a clock is, a note keeps its age and never lies in the future', () => {
    const drifts = fc.oneof(fc.integer({ min: -NOW, max: NOW }), fc.integer({ min: -20_000, max: 20_000 }));
    const keepsAge = fc.property(drifts, fc.nat(30 * 86_400_000), (drift, age) => {
        const corrected = correctDeviceTime(iso(NOW + drift - age), iso(NOW + drift), NOW);
        expect(corrected).toBeLessThanOrEqual(NOW);
        expect(Math.abs(corrected - (NOW - age))).toBeLessThanOrEqual(TRAVEL_TIME);
    });
    fc.assert(keepsAge, { seed: 15, numRuns: 500 });
});
