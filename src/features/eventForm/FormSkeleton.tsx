import { Skeleton } from '../../components/atoms/Skeleton';
import { ScreenBody } from '../../components/molecules/ScreenBody';

export interface FormSkeletonProps {
    /** The height of each block, from the top. */
    heights: number[];
}

export function FormSkeleton({ heights }: FormSkeletonProps) {
    return (
        <ScreenBody scrollEnabled={false}>
            {heights.map((height, index) => (
                <Skeleton key={index} height={height} />
            ))}
        </ScreenBody>
    );
}
