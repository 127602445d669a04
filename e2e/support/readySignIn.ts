import { build } from 'esbuild';
import { join } from 'node:path';

let script: Promise<string> | undefined;

/** The app's own account service, as a script that defines `readySignIn.accounts`. It stores a session as the app does. */
export const readySignInScript = () =>
    (script ??= build({
        entryPoints: [join(import.meta.dirname, '../../frontend/services/account/AccountService.ts')],
        bundle: true,
        write: false,
        minify: true,
        globalName: 'readySignIn',
        resolveExtensions: ['.web.ts', '.ts', '.js'],
        alias: { 'react-native': 'react-native-web' },
        inject: [join(import.meta.dirname, '../../frontend/services/runtime/ZodSetup.ts')],
        define: { 'process.env': '{}' },
    }).then(({ outputFiles }) => outputFiles[0]!.text));
