import fc from 'fast-check';
import {
    addDays,
    dayHeading,
    dayKey,
    formatClock,
    formatMoment,
    parseClock,
    wallClock,
    wallTimeToInstant,
} from '../../services/text/TimeFormat';

const LONDON = 'Europe/London';

const putDeviceAt = (hoursAheadOfUtc) =>
    jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-60 * hoursAheadOfUtc);

afterEach(() => jest.restoreAllMocks());

test('the day and the clock are the given zone’s', () => {
    expect(dayKey('2027-06-30T23:30:00Z', LONDON)).toBe('2027-07-01');
    expect(wallClock('2027-06-30T23:30:00Z', LONDON)).toBe('00:30');
    expect(dayKey('2027-07-01T03:00:00Z', 'America/New_York')).toBe('2027-06-30');
    expect(wallClock('2027-01-06T05:46:59.999+00:00', 'Asia/Kathmandu')).toBe('11:31');
});

test('headings say today and yesterday by the home’s clock, and add a year that is not this one', () => {
    const now = '2027-03-28T23:30:00Z';
    expect(dayHeading('2027-03-29', LONDON, now)).toBe('Today');
    expect(dayHeading('2027-03-28', LONDON, now)).toBe('Yesterday');
    expect(dayHeading('2027-01-04', LONDON, now)).toMatch(/^Monday,? 4 January$/);
    expect(dayHeading('2026-12-31', LONDON, now)).toMatch(/^Thursday,? 31 December 2026$/);
    expect(addDays('2028-03-01', -1)).toBe('2028-02-29');
});

test('the zone is named only when the device’s clock differs', () => {
    putDeviceAt(1);
    expect(formatClock('2027-07-01T13:05:00Z', LONDON)).toBe('14:05');
    expect(formatMoment('2027-07-01T13:05:00Z', LONDON, '2027-07-09T00:00:00Z')).toBe('1 Jul, 14:05');
    putDeviceAt(10);
    expect(formatClock('2027-07-01T13:05:00Z', LONDON)).toBe('14:05 BST');
});

test('the hour that happens twice is told apart on a device in the home', () => {
    putDeviceAt(1);
    expect(formatClock('2027-10-30T23:59:00Z', LONDON)).toBe('00:59');
    expect(formatClock('2027-10-31T00:45:00Z', LONDON)).toBe('01:45 BST');
    putDeviceAt(0);
    expect(formatClock('2027-10-31T01:15:00Z', LONDON)).toBe('01:15 GMT');
    expect(formatClock('2027-10-31T02:00:00Z', LONDON)).toBe('02:00');
});

test('a repeated wall time is the first, and a skipped one moves forward', () => {
    expect(wallTimeToInstant('2027-10-31', '01:30', LONDON).toISOString()).toBe('2027-10-31T00:30:00.000Z');
    expect(wallTimeToInstant('2027-03-28', '01:30', LONDON).toISOString()).toBe('2027-03-28T01:30:00.000Z');
    expect(wallTimeToInstant('2027-09-05', '00:00', 'America/Santiago').toISOString()).toBe('2027-09-05T04:00:00.000Z');
});

test('wall times agree with the engine’s own, and lead back to their instant', () => {
    const zones = fc.constantFrom(LONDON, 'America/St_Johns', 'Australia/Lord_Howe', 'Pacific/Kiritimati', 'UTC');
    const minutes = fc.integer({ min: Date.UTC(2020) / 60_000, max: Date.UTC(2035) / 60_000 });
    const property = fc.property(zones, minutes, (timeZone, minute) => {
        const own = (time) => new Date(time).toLocaleString('sv-SE', { timeZone }).slice(0, 16);
        const [day, clock] = [dayKey(minute * 60_000, timeZone), wallClock(minute * 60_000, timeZone)];
        expect(`${day} ${clock}`).toBe(own(minute * 60_000));
        expect(own(wallTimeToInstant(day, clock, timeZone))).toBe(`${day} ${clock}`);
    });
    fc.assert(property, { seed: 1, numRuns: 300 });
});

test.each([
    ['9', '09:00'],
    ['930', '09:30'],
    [' 0930 ', '09:30'],
    ['130', '01:30'],
    ['9.30', '09:30'],
    ['14h30', '14:30'],
    ['2:30 PM', '14:30'],
    ['12 a.m.', '00:00'],
    ['12pm', '12:00'],
    ['１４：３０', '14:30'],
    ['24:00', null],
    ['9:60', null],
    ['9:5', null],
    ['14 pm', null],
    ['', null],
])('the typed time "%s" reads as %s', (typed, clock) => {
    expect(parseClock(typed)).toBe(clock);
});

test('a phone that does not know a zone’s newer name still tells its time', () => {
    const { DateTimeFormat } = Intl;
    jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
        if (options.timeZone === 'Europe/Kyiv') throw new RangeError('Invalid time zone');
        return new DateTimeFormat(locale, options);
    });
    expect(wallClock('2027-06-30T12:00:00Z', 'Europe/Kyiv')).toBe('15:00');
});
