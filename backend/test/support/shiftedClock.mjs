// Preloaded into a test's server. Its Date, which the embedded database reads too, is off by the milliseconds in a file.
import { readFileSync } from 'node:fs';

const RealDate = Date;
const now = () => RealDate.now() + Number(readFileSync(process.env.TEST_CLOCK_FILE, 'utf8'));

globalThis.Date = new Proxy(RealDate, {
    construct: (target, values, newTarget) => Reflect.construct(target, values.length ? values : [now()], newTarget),
    get: (target, name) => (name === 'now' ? now : target[name]),
});
