import { Signal } from '../runtime/Signal';
import type * as Phone from './OtherTabs';

const changes = new Signal<[changedKey: string]>();
const channel = new BroadcastChannel('carehome-storage');
channel.onmessage = (event: MessageEvent<string>) => changes.emit(event.data);

export const otherTabs: typeof Phone.otherTabs = {
    announce: (changedKey) => channel.postMessage(changedKey),
    subscribe: changes.subscribe,
};
