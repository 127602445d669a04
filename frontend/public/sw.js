/* global RELEASE, caches, self */
// The build puts `RELEASE`, with this release's id and files, in front of this script.
// Only those files are ever cached. The API and media pass by untouched.

const PAGE = '/';

async function install() {
    const cache = await caches.open(RELEASE.id);
    await cache.addAll([PAGE, ...RELEASE.files].map((path) => new Request(path, { cache: 'no-cache' })));
    await self.skipWaiting();
}

// The release before this one stays, for tabs that still run it.
async function activate() {
    const older = (await caches.keys()).filter((name) => name !== RELEASE.id);
    await Promise.all(older.slice(0, -1).map((name) => caches.delete(name)));
    await self.clients.claim();
}

async function answer(request) {
    const wanted = request.mode === 'navigate' ? PAGE : request;
    return (
        (await caches.match(wanted, { cacheName: RELEASE.id, ignoreVary: true })) ??
        (await caches.match(wanted, { ignoreVary: true })) ??
        fetch(request)
    );
}

self.addEventListener('install', (event) => event.waitUntil(install()));
self.addEventListener('activate', (event) => event.waitUntil(activate()));
self.addEventListener('fetch', (event) => {
    const { origin, pathname } = new URL(event.request.url);
    const isApp = origin === self.location.origin && !/^\/api(\/|$)/.test(pathname);
    if (isApp && event.request.method === 'GET') event.respondWith(answer(event.request));
});
