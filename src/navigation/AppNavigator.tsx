import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator, type NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useState } from 'react';

import { useSession } from '../features/session/SessionProvider';
import { CameraScreen } from '../screens/CameraScreen';
import { CreateEventScreen } from '../screens/CreateEventScreen';
import { CreateTasksScreen } from '../screens/CreateTasksScreen';
import { DownloadAllScreen } from '../screens/DownloadAllScreen';
import { EditEventScreen } from '../screens/EditEventScreen';
import { EditTasksScreen } from '../screens/EditTasksScreen';
import { EventScreen } from '../screens/EventScreen';
import { EventSettingsScreen } from '../screens/EventSettingsScreen';
import { GuestListScreen } from '../screens/GuestListScreen';
import { HiddenMembersScreen } from '../screens/HiddenMembersScreen';
import { HomeScreen } from '../screens/HomeScreen';
import { JoinScreen } from '../screens/JoinScreen';
import { ProfileScreen } from '../screens/ProfileScreen';
import { RatingQueueScreen } from '../screens/RatingQueueScreen';
import { ReportedPhotosScreen } from '../screens/ReportedPhotosScreen';
import { RevealScreen } from '../screens/RevealScreen';
import { ScannerScreen } from '../screens/ScannerScreen';
import { ShareEventScreen } from '../screens/ShareEventScreen';
import { TaskDetailScreen } from '../screens/TaskDetailScreen';
import { ViewerScreen } from '../screens/ViewerScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';
import { colors } from '../theme';
import { SessionEffects } from './SessionEffects';
import type { RouteParams } from './types';

const Stack = createNativeStackNavigator<RouteParams>();

const THEME: Theme = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.background } };

/** Full-screen views that fade in and close with their own button or gesture, not with the back swipe. */
const IMMERSIVE_OPTIONS: NativeStackNavigationOptions = { animation: 'fade', gestureEnabled: false };

export function AppNavigator() {
    const { token } = useSession();
    const [isReady, setIsReady] = useState(false);

    return (
        <NavigationContainer theme={THEME} documentTitle={{ enabled: false }} onReady={() => setIsReady(true)}>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
                {token === null ? (
                    <Stack.Screen name='Welcome' component={WelcomeScreen} />
                ) : (
                    <>
                        <Stack.Screen name='Home' component={HomeScreen} />
                        <Stack.Screen name='Profile' component={ProfileScreen} />
                        <Stack.Screen name='HiddenMembers' component={HiddenMembersScreen} />
                        <Stack.Screen name='Join' component={JoinScreen} />
                        <Stack.Screen name='Scanner' component={ScannerScreen} options={IMMERSIVE_OPTIONS} />
                        <Stack.Screen name='CreateEvent' component={CreateEventScreen} />
                        <Stack.Screen name='CreateTasks' component={CreateTasksScreen} />
                        <Stack.Screen name='ShareEvent' component={ShareEventScreen} />
                        <Stack.Screen name='Event' component={EventScreen} />
                        <Stack.Screen name='TaskDetail' component={TaskDetailScreen} />
                        <Stack.Screen name='Camera' component={CameraScreen} options={IMMERSIVE_OPTIONS} />
                        <Stack.Screen name='Viewer' component={ViewerScreen} options={IMMERSIVE_OPTIONS} />
                        <Stack.Screen name='RatingQueue' component={RatingQueueScreen} options={IMMERSIVE_OPTIONS} />
                        <Stack.Screen name='Reveal' component={RevealScreen} options={IMMERSIVE_OPTIONS} />
                        <Stack.Screen name='DownloadAll' component={DownloadAllScreen} />
                        <Stack.Screen name='EventSettings' component={EventSettingsScreen} />
                        <Stack.Screen name='EditEvent' component={EditEventScreen} />
                        <Stack.Screen name='EditTasks' component={EditTasksScreen} />
                        <Stack.Screen name='GuestList' component={GuestListScreen} />
                        <Stack.Screen name='ReportedPhotos' component={ReportedPhotosScreen} />
                    </>
                )}
            </Stack.Navigator>
            {token !== null && isReady && <SessionEffects />}
        </NavigationContainer>
    );
}
