import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import { useNavigation } from '@react-navigation/native';

export type EventTab = 'tasks' | 'gallery' | 'winners';

/** The photos that the viewer pages through. */
export type ViewerSource =
    { type: 'gallery'; taskId?: string } | { type: 'otherGuests'; taskId: string } | { type: 'single' };

// A type alias, because React Navigation requires the index signature that an interface lacks.
export type RouteParams = {
    Welcome: undefined;
    Home: undefined;
    Profile: undefined;
    HiddenMembers: undefined;
    /** With `code`, the screen joins at once. */
    Join: { code?: string } | undefined;
    Scanner: undefined;
    CreateEvent: undefined;
    CreateTasks: undefined;
    ShareEvent: { eventId: string };
    Event: { eventId: string; tab?: EventTab };
    TaskDetail: { eventId: string; taskId: string };
    Camera: { eventId: string; taskId: string };
    Viewer: { eventId: string; photoId: string; source: ViewerSource };
    RatingQueue: { eventId: string };
    Reveal: { eventId: string };
    DownloadAll: { eventId: string };
    EventSettings: { eventId: string };
    EditEvent: { eventId: string };
    EditTasks: { eventId: string };
    GuestList: { eventId: string };
    ReportedPhotos: { eventId: string };
};

export type RouteProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;

export function useAppNavigation() {
    return useNavigation<NativeStackNavigationProp<RouteParams>>();
}
