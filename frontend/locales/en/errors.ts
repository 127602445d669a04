export default {
    notAvailable: 'This is not available',
    loadFailed: 'This could not be loaded',
    notAllowed: 'You are not allowed to do this.',
    timeout: 'The server took too long to answer. Try again.',
    unreachable: 'The server cannot be reached. Check your connection and try again.',
    certificate: 'The server’s certificate is not trusted, so nothing was sent. Tell the home’s admin.',
    not_api: 'Something other than the home’s server answered. If this Wi-Fi has a login page, open it and try again.',
    unexpected: 'Something went wrong. Try again.',
    crash: {
        title: 'Something went wrong',
        heading: 'This screen stopped working',
        message: 'Everything that you had saved is safe, also notes that are not sent yet.',
    },
} as const;
