import { AccessMonitor } from '../features/access/AccessMonitor';
import { InvitationHandler } from '../features/invitations/InvitationHandler';
import { LiveUpdateSubscriber } from '../features/liveUpdates/LiveUpdateSubscriber';
import { NotificationManager } from '../features/notifications/NotificationManager';
import { UploadCoordinator } from '../features/uploads/UploadCoordinator';

/** Work that goes on whichever screen is in front. Mounted once there is a session and the navigator is ready. */
export function SessionEffects() {
    return (
        <>
            <AccessMonitor />
            <InvitationHandler />
            <LiveUpdateSubscriber />
            <NotificationManager />
            <UploadCoordinator />
        </>
    );
}
