import { upload } from './TestUploads';

/** Two values of each field of an entry's content. The tests of the server and of the outbox try every one. */
export const contentSamples = async (author) => ({
    category: ['meal', 'mood'],
    text: ['Ate well.', 'Sang along.'],
    staff_only: [true, false],
    photo_key: [await upload(author), await upload(author)],
});

export const sampleAt = (samples, index) =>
    Object.fromEntries(Object.entries(samples).map(([field, values]) => [field, values[index]]));
