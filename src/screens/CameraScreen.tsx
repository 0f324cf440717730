import { TaskCamera } from '../features/capture/TaskCamera';
import { TaskGate } from '../features/tasks/TaskGate';
import type { RouteProps } from '../navigation/types';

export function CameraScreen({ route }: RouteProps<'Camera'>) {
    return <TaskGate {...route.params}>{(_event, task) => <TaskCamera task={task} />}</TaskGate>;
}
