const forbid = (name, from, to) => ({ name, severity: 'error', from, to });
const app = (folders) => `^frontend/(${folders})/`;

module.exports = {
    forbidden: [
        forbid('no-cycles', {}, { circular: true }),
        forbid('contract-stands-alone', { path: '^contract/' }, { path: '^(frontend|backend)/' }),
        forbid('app-leaves-server', { path: '^frontend/' }, { path: '^backend/' }),
        forbid('server-leaves-app', { path: '^backend/' }, { path: '^frontend/' }),
        forbid('nothing-imports-routes', { path: '^frontend/', pathNot: app('app') }, { path: app('app') }),
        forbid(
            'only-routes-import-screens',
            { path: '^frontend/', pathNot: app('app|screens') },
            { path: app('screens') },
        ),
        forbid(
            'areas-stay-apart',
            { path: '^frontend/screens/([^/]+)/' },
            { path: app('screens'), pathNot: '^frontend/screens/$1/' },
        ),
        forbid(
            'kit-knows-no-account-or-query',
            { path: app('components/kit') },
            {
                path: [app('services/(account|cache)'), 'ApiClient', 'store/(session|resident)', '@tanstack'],
                reachable: true,
            },
        ),
        forbid('kit-knows-no-area', { path: app('components/kit') }, { path: '^frontend/components/(?!kit/)' }),
        forbid('services-hold-no-react', { path: app('services|store') }, { path: app('components|hooks|contexts') }),
        forbid(
            'repositories-sit-below',
            { path: '^backend/src/repository/' },
            { path: '^backend/src/(service|controller)/' },
        ),
        forbid(
            'services-sit-below',
            { path: '^backend/src/(service|security)/' },
            { path: '^backend/src/controller/' },
        ),
    ],
    options: {
        doNotFollow: { path: 'node_modules' },
        exclude: { path: '^frontend/(__tests__|android|ios|dist|\\.expo)/' },
        tsPreCompilationDeps: true,
        enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'default'] },
    },
};
