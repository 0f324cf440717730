import { Chip } from '../../components/atoms/Chip';
import type { UploadEntry } from './uploadEntry';
import { useUploadPhase } from './useUploadPhase';

export interface UploadChipProps {
    entry: UploadEntry;
}

export function UploadChip({ entry }: UploadChipProps) {
    const { label, color } = useUploadPhase(entry);

    return <Chip label={label} color={color} />;
}
