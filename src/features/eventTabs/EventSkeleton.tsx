import { Skeleton } from '../../components/atoms/Skeleton';
import { ScreenBody } from '../../components/molecules/ScreenBody';

export function EventSkeleton() {
    return (
        <ScreenBody scrollEnabled={false}>
            <Skeleton height={52} />
            {[0, 1, 2, 3].map((index) => (
                <Skeleton key={index} height={82} />
            ))}
        </ScreenBody>
    );
}
