const { hasFirebase } = require('./plugins/firebaseFiles');

const unlinked = { platforms: { android: null, ios: null } };

// Without a Firebase project, none of Crashlytics' native code goes into the app.
module.exports = {
    dependencies: hasFirebase
        ? {}
        : { '@react-native-firebase/app': unlinked, '@react-native-firebase/crashlytics': unlinked },
};
