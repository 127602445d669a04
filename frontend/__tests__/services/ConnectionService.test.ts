import { waitFor } from '@testing-library/react-native';
import { connection } from '../../services/api/ConnectionService';
import { useConnectionStore } from '../../store/connectionStore';
import { divertTo, restoreWire } from '../support/wire';

afterEach(restoreWire);

test('a server whose disk is full counts as online, so that reading goes on', async () => {
    const seen = await divertTo((_request, response) =>
        response.writeHead(507).end(JSON.stringify({ code: 'storage_full', message: 'No room.' })),
    );
    const states = [];
    const stops = [connection.start(), useConnectionStore.subscribe(({ state }) => states.push(state))];
    // A probe starts only once the one before it is over.
    await waitFor(() => {
        connection.check();
        expect(seen.length).toBeGreaterThan(1);
    });
    stops.forEach((stop) => stop());
    expect([...states, useConnectionStore.getState().state].filter((state) => state !== 'online')).toEqual([]);
});
