export default {
    yourName: 'Your name',
    closed: {
        title: 'The home is closed for a check',
        message:
            'Its records were restored from a backup. Until an admin has checked them, only admins get a code. Notes waiting on this device are kept.',
        reopened: 'The home is open again. Ask for a new code to sign in.',
    },
    address: {
        title: 'Welcome to Care Home',
        intro: 'Keep in touch with daily life at the home. Enter the address that the home invited, and we will send you a code.',
        label: 'E-mail address',
        send: 'Send code',
    },
    code: {
        title: 'Check your e-mail',
        intro: 'If the home knows {{email}}, a 6-digit code is on its way there. It lasts 10 minutes.',
        label: 'Sign-in code',
        invite: 'Invite code',
        inviteHint: 'Only for your first sign-in. It is in your invitation.',
        signIn: 'Sign in',
        resend: 'Send a new code',
        resent: 'A new code is on its way. Use the newest one.',
        otherAddress: 'Use another address',
    },
    setup: {
        title: 'Set up your home',
        intro: 'You become its first admin, and can then add residents and invite staff and families.',
        noLink: 'Open the whole set-up link that the server printed when it started. If the home is set up already, sign in.',
        toSignIn: 'Go to sign-in',
        name: 'Name of the home',
        zone: 'Time zone',
        zoneHint: 'Where the home is, such as Europe/London. Diary times are shown in it.',
        email: 'Your e-mail address',
        emailHint: 'Your sign-in codes will go there.',
        create: 'Create home',
    },
    consent: {
        title: 'Your privacy',
        intro: '{{home}} needs your consent before you use this app.',
        collected: 'What is collected',
        details: {
            label: 'Your details',
            detail: 'Your name, e-mail address, role, the residents you are linked to and the devices you sign in on.',
        },
        diary: {
            label: 'The care diary',
            detail: 'Entries about residents, which can include health information, and comments, each with its author and time.',
        },
        media: { label: 'Photos and videos', detail: 'Those that you choose to send. Calls are never recorded.' },
        seen: 'Who sees it',
        staff: {
            label: 'The home’s staff',
            detail: 'They see everything about its residents. Admins also see your details, and a log of exports and changes of access.',
        },
        family: {
            label: 'The resident and their family',
            detail: 'They see what is shared about that one resident, with the name of whoever posted it.',
        },
        kept: 'How it is kept',
        server: {
            label: 'On the home’s own server',
            detail: 'Everything travels encrypted. If the phone app crashes, it may send Google a report without personal data.',
        },
        deletion: {
            label: 'Until you ask for deletion',
            detail: 'Your name, photos and videos are then removed. What staff wrote in the diary stays, as the home’s care record.',
        },
        nameHint: 'Others see it beside what you post.',
        agree: 'I agree',
    },
} as const;
