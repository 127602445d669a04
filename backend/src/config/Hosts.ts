import { isIPv4 } from 'node:net';

/** A URL's host as a socket or a certificate names it: an IPv6 address loses its brackets. */
export const hostOf = (url: string) => new URL(url).hostname.replace(/^\[(.*)\]$/, '$1').toLowerCase();

export const isLoopback = (host: string) =>
    host.toLowerCase() === 'localhost' || host === '::1' || (isIPv4(host) && host.startsWith('127.'));
