const { existsSync } = require('node:fs');
const { join } = require('node:path');

const ifPresent = (name) => (existsSync(join(__dirname, '..', name)) ? `./${name}` : undefined);

const firebaseFiles = { android: ifPresent('google-services.json'), ios: ifPresent('GoogleService-Info.plist') };

module.exports = { firebaseFiles, hasFirebase: Boolean(firebaseFiles.android || firebaseFiles.ios) };
