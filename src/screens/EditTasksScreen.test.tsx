import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createHostPhone, EventOptions, pressButton } from '../../dev/testing';

async function openTaskEditor(options: EventOptions = {}) {
    const { server, event, openEvent } = createHostPhone({ status: 'upcoming', ...options });
    await openEvent();
    await pressButton('Event menu');
    await pressButton('Event settings');
    await pressButton(/^Tasks/);
    return { server, event, getTitles: () => event.tasks.map(({ title }) => title) };
}

function moveTaskDown(title: string) {
    const nativeEvent = { actionName: 'moveDown' };
    fireEvent(screen.getByRole('button', { name: new RegExp(`^${title}`) }), 'accessibilityAction', { nativeEvent });
}

test('a template is added after it is confirmed in the sheet', async () => {
    const { getTitles } = await openTaskEditor();

    fireEvent.press(await screen.findByRole('checkbox', { name: /^Reflections/ }));
    await pressButton('Add task');

    await screen.findByText('Task added');
    expect(getTitles()).toContain('Reflections');
});

test('a task that has not opened can be edited', async () => {
    const { getTitles } = await openTaskEditor();

    await pressButton('Edit The first dance');
    fireEvent.changeText(screen.getByLabelText('Title'), 'The last dance');
    await pressButton('Save');

    await screen.findByRole('button', { name: 'Edit The last dance' });
    expect(getTitles()[0]).toBe('The last dance');
});

test('a failed save keeps the sheet and its input', async () => {
    const { server } = await openTaskEditor();
    server.setMode({ type: 'refusing', status: 503 }, /PATCH/);
    await pressButton('Edit The first dance');
    fireEvent.changeText(screen.getByLabelText('Title'), 'The last dance');

    await pressButton('Save');

    await screen.findByRole('alert');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('The last dance');
});

test('a task is deleted after a confirmation', async () => {
    const { getTitles } = await openTaskEditor();

    await pressButton('Delete The first dance');
    await pressButton('Delete');

    await screen.findByText('Your tasks · 2 of 30');
    expect(getTitles()).toEqual(['Best dance move', 'Light and shadow']);
});

test('the last task cannot be deleted', async () => {
    await openTaskEditor({ tasks: [{ title: 'The first dance' }] });

    await pressButton('Delete The first dance');

    expect(screen.getByText('An event needs at least one task.')).toBeOnTheScreen();
});

test('a task that has opened cannot be edited', async () => {
    await openTaskEditor({ status: 'live' });

    await pressButton(/^The first dance/);

    expect(screen.getByText('This task has already opened, so it can’t be changed.')).toBeOnTheScreen();
});

test('a new task of a live event warns that it opens at once', async () => {
    await openTaskEditor({ status: 'live' });

    await pressButton('Add own task');

    expect(screen.getByText(/This task opens as soon as you save it/)).toBeOnTheScreen();
});

test('tasks can be reordered after the end', async () => {
    const { getTitles } = await openTaskEditor({ status: 'ended' });

    moveTaskDown('The first dance');

    await waitFor(() => expect(getTitles()).toEqual(['Best dance move', 'The first dance', 'Light and shadow']));
});

test('a refused order is reported', async () => {
    const { server } = await openTaskEditor();
    server.setMode({ type: 'refusing', status: 409, errorCode: 'task_order_stale' }, /task-order/);

    moveTaskDown('The first dance');

    expect(await screen.findByText(/The tasks have changed in the meantime/)).toBeOnTheScreen();
});

test('no task can be added after the end', async () => {
    await openTaskEditor({ status: 'ended' });

    expect(screen.queryByRole('button', { name: 'Add own task' })).toBeNull();
});

test('with 30 tasks no template can be added, with the reason', async () => {
    await openTaskEditor({ tasks: Array.from({ length: 30 }, (_, index) => ({ title: `Task ${index}` })) });

    expect(await screen.findByRole('checkbox', { name: /^Reflections/ })).toBeDisabled();
    expect(screen.getByText('That’s all 30 tasks. Remove one to add another.')).toBeOnTheScreen();
});
