export default {
    sources: { camera: 'Take photo', library: 'Choose photo' },
    attached: 'Photo attached',
    loading: 'Loading the photo',
    retry: 'Load the photo again',
    openSettings: 'Open settings',
    trouble: {
        offline: 'Shows when back online',
        failed: 'Photo not loaded',
        gone: 'No longer available',
    },
    problems: {
        camera_denied: 'The app may not use the camera. Allow it in the settings, or choose a photo instead.',
        photo_too_large: 'This photo is over 15 MB. Choose a smaller one.',
        photo_too_many_pixels: 'This photo has over 100 megapixels. Choose a smaller one.',
        not_a_photo: 'This is not a JPEG, PNG or HEIC photo. Choose another.',
        photo_damaged: 'This photo is damaged, so it cannot be opened. Choose another.',
        unknown: 'The photo could not be taken or read. Try again.',
    },
} as const;
