import type { LayoutRectangle } from 'react-native';
import { space } from '../../styles/scales';

type Size = Pick<LayoutRectangle, 'width' | 'height'>;

const GAP = space.sm;
const FACE_ASPECT = 1.2;

/** The frame of one of `count` equal tiles, in the grid that shows faces largest. A short last row is centred. */
export function gridFrame(stage: Size, count: number, index: number): LayoutRectangle {
    const grids = Array.from({ length: count }, (_, less) => {
        const columns = count - less;
        const rows = Math.ceil(count / columns);
        return { columns, width: (stage.width + GAP) / columns - GAP, height: (stage.height + GAP) / rows - GAP };
    });
    const faceSize = ({ width, height }: Size) => Math.min(width / FACE_ASPECT, height);
    const { columns, width, height } = grids.reduce((best, grid) => (faceSize(grid) >= faceSize(best) ? grid : best));

    const row = Math.floor(index / columns);
    const missing = Math.max(0, (row + 1) * columns - count);
    return { x: ((index % columns) + missing / 2) * (width + GAP), y: row * (height + GAP), width, height };
}

/** One's own small picture, in a corner of the only other one. */
export function cornerFrame(stage: Size): LayoutRectangle {
    const width = Math.max(104, stage.width / 5);
    const height = Math.min(stage.height / 2, stage.width > stage.height ? width * 0.75 : width / 0.75);
    return { x: stage.width - width - GAP, y: GAP, width, height };
}
