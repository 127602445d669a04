export const tables = { waiting_mails: 'owner only', mail_flow: 'owner only', clock: 'owner only' };
