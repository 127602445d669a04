const MEGABYTE = 1024 * 1024;

/** Text limits count Unicode code points after trimming. */
export const limits = {
    entryText: 2000,
    commentText: 500,
    reason: 500,
    caption: 200,
    postTitle: 120,
    name: 100,
    room: 40,
    relation: 60,
    searchText: 200,
    pageSize: 30,
    maxPageSize: 200,
    photoBytes: 15 * MEGABYTE,
    photoPixels: 100_000_000,
    photoEdge: 2048,
    videoBytes: 200 * MEGABYTE,
    videoSeconds: 180,
    /** For each member, in any 24 hours. */
    uploadBytesPerDay: 2048 * MEGABYTE,
    uploadsPerDay: 1000,
    bodyBytes: 256 * 1024,
    jsonDepth: 8,
    socketMessageBytes: 64 * 1024,
    socketMessagesPer10s: 600,
    socketsPerMember: 20,
} as const;
