import type * as Phone from './LocalFile';
import { putBody } from './PutBody';

export const readFile: typeof Phone.readFile = async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer());

export const discardFile: typeof Phone.discardFile = (uri) => URL.revokeObjectURL(uri);

export const putFile: typeof Phone.putFile = async (uri, transfer) =>
    putBody(await (await fetch(uri)).blob(), transfer);
