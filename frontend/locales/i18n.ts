import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import admin from './en/admin';
import auth from './en/auth';
import calls from './en/calls';
import common from './en/common';
import deletion from './en/deletion';
import device from './en/device';
import diary from './en/diary';
import editor from './en/editor';
import errors from './en/errors';
import gallery from './en/gallery';
import intranet from './en/intranet';
import media from './en/media';
import messages from './en/messages';
import moderation from './en/moderation';
import notifications from './en/notifications';
import profile from './en/profile';
import residents from './en/residents';
import tablets from './en/tablets';

const en = {
    common,
    errors,
    auth,
    residents,
    admin,
    profile,
    device,
    diary,
    editor,
    media,
    gallery,
    messages,
    calls,
    intranet,
    moderation,
    notifications,
    deletion,
    tablets,
};

declare module 'i18next' {
    interface CustomTypeOptions {
        defaultNS: 'common';
        resources: typeof en;
    }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
    lng: 'en',
    resources: { en },
    defaultNS: 'common',
    initAsync: false,
    // React never reads text as markup, so escaping would only show "O&#39;Brien".
    interpolation: { escapeValue: false },
});
