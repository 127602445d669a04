import { authRefusals } from './auth';
import { callRefusals } from './calls';
import { deletionRefusals } from './deletion';
import { diaryRefusals } from './diary';
import { commonRefusals } from './errors';
import { mediaRefusals } from './media';
import { memberRefusals } from './members';
import { reportRefusals } from './reports';
import { tabletRefusals } from './tablets';

export const refusals = {
    ...commonRefusals,
    ...authRefusals,
    ...memberRefusals,
    ...diaryRefusals,
    ...mediaRefusals,
    ...callRefusals,
    ...reportRefusals,
    ...tabletRefusals,
    ...deletionRefusals,
};
export type ErrorCode = keyof typeof refusals;

export const isErrorCode = (code: string): code is ErrorCode => Object.hasOwn(refusals, code);
