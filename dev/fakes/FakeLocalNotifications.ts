import type { LocalNotification, LocalNotifications, NotificationTarget, Unsubscribe } from '../../src/services/ports';
import { Emitter } from '../Emitter';
import { FakePermission } from './system';

export class FakeLocalNotifications implements LocalNotifications {
    readonly permission = new FakePermission();
    scheduled: LocalNotification[] = [];
    /** The target of the tap that launches the app. It is reported once. */
    launchTarget: NotificationTarget | null = null;
    private readonly taps = new Emitter<NotificationTarget>();

    async replaceScheduled(notifications: LocalNotification[]): Promise<void> {
        this.scheduled = notifications;
    }

    onOpen(listener: (target: NotificationTarget) => void): Unsubscribe {
        const { launchTarget } = this;
        if (launchTarget) {
            this.launchTarget = null;
            listener(launchTarget);
        }
        return this.taps.subscribe(listener);
    }

    tapNotification(target: NotificationTarget): void {
        this.taps.emit(target);
    }
}
