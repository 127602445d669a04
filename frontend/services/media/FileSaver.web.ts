import type { FileSaver } from './FileSaver';

const addresses: string[] = [];

export const fileSaver: FileSaver = {
    async save(name, bytes, contentType) {
        const link = document.createElement('a');
        link.href = URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type: contentType }));
        link.download = name;
        link.click();
        addresses.push(link.href);
    },

    clear() {
        for (const address of addresses.splice(0)) URL.revokeObjectURL(address);
    },
};
