import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { StoredUpload } from '../services/uploads/UploadFormat';
import { uploadsOf } from '../services/uploads/UploadQueue';
import { useAccount } from './useAccount';

export const useUploadQueue = () => uploadsOf(useAccount());

/** The member's own unsent items for one resident, newest first. */
export const useUploads = (purpose: StoredUpload['purpose'], residentId: string): StoredUpload[] =>
    useStore(
        useUploadQueue().contents,
        useShallow(({ uploads }) =>
            uploads.filter((upload) => upload.purpose === purpose && upload.residentId === residentId),
        ),
    );

/** Undefined for an upload that has failed. */
export const useUploadProgress = (id: string): number | undefined =>
    useStore(useUploadQueue().contents, ({ progress }) => progress[id]);
