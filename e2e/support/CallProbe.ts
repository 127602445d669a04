import type { Page } from 'playwright-core';

/** An init script that lists the page's peer connections and captured tracks, and changes nothing about them. */
export const WATCH_CALLS = `
    window.connections = [];
    window.RTCPeerConnection = class extends RTCPeerConnection {
        constructor(configuration) {
            super(configuration);
            connections.push(this);
        }
    };
    window.captured = [];
    const capture = navigator.mediaDevices?.getUserMedia.bind(navigator.mediaDevices);
    if (capture) navigator.mediaDevices.getUserMedia = async (wanted) => {
        const stream = await capture(wanted);
        captured.push(...stream.getTracks());
        return stream;
    };`;

/** What the browser's own statistics say of each open connection. */
export const connectionStats = (page: Page) =>
    page.evaluate(() =>
        Promise.all(
            window.connections
                .filter((connection) => connection.connectionState !== 'closed')
                .map(async (connection) => {
                    const report = await connection.getStats();
                    const find = (type, kind?) => [...report.values()].find((s) => s.type === type && s.kind === kind);
                    const transport = find('transport');
                    const pair = report.get(transport?.selectedCandidatePairId);
                    return {
                        frames: find('inbound-rtp', 'video')?.framesDecoded ?? 0,
                        width: find('inbound-rtp', 'video')?.frameWidth,
                        soundPackets: find('inbound-rtp', 'audio')?.packetsReceived ?? 0,
                        dtlsState: transport?.dtlsState,
                        srtpCipher: transport?.srtpCipher,
                        path: [pair?.localCandidateId, pair?.remoteCandidateId].map(
                            (id) => report.get(id)?.candidateType,
                        ),
                    };
                }),
        ),
    );

/** The kinds of device that the page holds open. */
export const openDevices = (page: Page) =>
    page.evaluate(() => window.captured.flatMap((track) => (track.readyState === 'live' ? [track.kind] : [])).sort());
