import { createCipheriv, createHmac } from 'node:crypto';
import * as z from 'zod';
import { accounts } from '../../services/account/AccountService';
import { unlock } from '../../services/account/PinService';
import { shelves } from '../../services/storage/DeviceShelves';
import { useSession } from '../../store/sessionStore';
import { items as keychain } from '../support/standIns/secureStore';

const ID = '7b0c1f0e-52a3-4d59-9c1b-0a4f6f0f7a11';
const KEY = Buffer.alloc(32, 7);

// What devices already hold. If this stops opening, an update signs every carer out: give a new field a default.
const ROSTER_V1 = {
    version: 1,
    shared: true,
    activeId: null,
    touchedAt: 0,
    seats: [
        {
            me: {
                id: ID,
                facility_id: ID,
                role: 'employee',
                display_name: 'Carer',
                email: 'carer@example.org',
                avatar_key: null,
                status: 'active',
                consent_at: '2027-01-06T09:00:00.000+00:00',
                erased_at: null,
                facility: { id: ID, name: 'Home', time_zone: 'Europe/London' },
                server_time: '2027-01-06T09:00:00.000+00:00',
            },
            standing: 'open',
            pin: { salt: 'salt', hash: createHmac('sha256', 'salt').update('402817').digest('hex'), tries: 0 },
            residentId: null,
            clockOffset: 0,
        },
    ],
};

function sealV1(name, value) {
    const nonce = Buffer.alloc(12, 3);
    const cipher = createCipheriv('aes-256-gcm', KEY, nonce).setAAD(Buffer.from(name));
    const body = Buffer.concat([cipher.update(JSON.stringify(value)), cipher.final()]);
    return shelves.entries.set(name, Buffer.concat([Buffer.of(1), nonce, body, cipher.getAuthTag()]));
}

test('a device in storage format 1 still opens, with its carer’s PIN and their entries', async () => {
    keychain.set('storage-key', KEY.toString('hex'));
    await sealV1('device/roster', ROSTER_V1);
    await sealV1(`member/${ID}/note`, 'Ate all');

    await unlock(ID, '402817');
    expect(useSession.getState().me).toMatchObject({ display_name: 'Carer' });
    expect(await accounts.active().storage.read('note', z.string())).toBe('Ate all');
});
