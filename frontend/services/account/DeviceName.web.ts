import type * as phone from './DeviceName';

// Browsers also name the ones they descend from, so the order matters.
const BROWSERS = { Edge: /Edg/, Firefox: /Firefox|FxiOS/, Chrome: /Chrome|CriOS/, Safari: /Safari/ };
const SYSTEMS = { iPhone: /iPhone/, iPad: /iPad/, Android: /Android/, Windows: /Windows/, Mac: /Mac/, Linux: /Linux/ };

const firstMatch = (names: Record<string, RegExp>) =>
    Object.entries(names).find(([, pattern]) => pattern.test(navigator.userAgent))?.[0];

export const deviceName: typeof phone.deviceName = () =>
    [firstMatch(BROWSERS), firstMatch(SYSTEMS)].filter(Boolean).join(', ');
