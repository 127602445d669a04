export default {
    roleAt: '{{role}} · {{home}}',
    account: 'Account',
    theme: { label: 'Theme', automatic: 'Automatic', light: 'Light', dark: 'Dark' },
    textSize: { label: 'Text size', standard: 'Standard', large: 'Large', larger: 'Larger', largest: 'Largest' },
    details: {
        title: 'Name and photo',
        detail: 'How others see you',
        photo: 'Your new photo',
        removePhoto: 'Remove photo',
    },
    sharedDevice: 'Let carers switch in with a PIN',
    sessions: {
        title: 'Your sessions',
        detail: 'See where you are signed in',
        intro: 'End any session on a device that you have lost or do not know.',
        none: 'No sessions',
        unnamed: 'Unnamed device',
        current: 'This device',
        times: 'Signed in: {{started}}\nLast used: {{used}}',
        end: 'End session',
        endOn: 'End session on {{device}}',
        endTitle: 'End the session on {{device}}?',
        endMessage:
            'That device is signed out at once. Any notes it has not sent wait there until their author signs in on it again.',
    },
    signOut: {
        label: 'Sign out',
        title: 'Sign out?',
        message: 'What you have read is removed from this device. You will need a new code to sign in again.',
        unsent_one: '1 note is not sent yet. It stays on this device and is sent under your name when it can be.',
        unsent_other:
            '{{count}} notes are not sent yet. They stay on this device and are sent under your name when they can be.',
        attention_one:
            '1 note needs your attention. It will not be sent until you sign in here again and deal with it.',
        attention_other:
            '{{count}} notes need your attention. They will not be sent until you sign in here again and deal with them.',
    },
} as const;
