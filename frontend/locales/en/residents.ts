export default {
    title: 'Choose a resident',
    search: 'Search name or room',
    archived: 'Archived',
    withRoom: '{{name}} ({{room}})',
    change: 'Change resident',
    othersWithNews_one: '1 other has new entries',
    othersWithNews_other: '{{count}} others have new entries',
    noMatch: { title: 'Nobody matches', message: 'Check the spelling, or try fewer letters.' },
    none: {
        title: 'No residents yet',
        admin: 'Add the first resident, then invite their carers and family.',
        employee: 'Residents appear here when an admin adds them.',
        relative: 'Ask the home to link you to your relative.',
        resident: 'Ask a member of staff for help.',
        add: 'Add resident',
    },
} as const;
