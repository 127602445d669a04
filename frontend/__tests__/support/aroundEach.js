const { configure } = require('@testing-library/react-native');

// The screens wait for a real server, on a machine that may be busy.
configure({ asyncUtilTimeout: 20_000 });
