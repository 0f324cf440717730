import { randomUUID } from 'node:crypto';

import { buildFieldRefusal, buildRefusal, describeContract, END_HOUR, getIds } from './support';

describeContract((scenario) => {
    function buildWindow(openingHour: number, closingHour: number) {
        return { opensAt: scenario.getInstant(openingHour), closesAt: scenario.getInstant(closingHour) };
    }

    function createEventWithLateTask() {
        return scenario.createEvent({ tasks: [{ title: 'Late snack', ...buildWindow(2, 3) }, { title: 'Group hug' }] });
    }

    test.each([
        [1, 'upcoming'],
        [2, 'open'],
        [3, 'closed'],
    ])('at hour %i a window from 2 to 3 is %s', async (hour, expectedState) => {
        const { guest, event } = await createEventWithLateTask();

        await scenario.setClock(hour);

        expect((await guest.get(`/events/${event.id}`)).body.tasks[0].state).toBe(expectedState);
    });

    describe('adding', () => {
        test("appends the task with its template's category", async () => {
            const { host, event } = await scenario.createEvent();
            const [template] = (await host.get('/templates?locale=en')).body.items;

            const { status, body } = await host.post(`/events/${event.id}/tasks`, {
                title: template.title,
                templateId: template.id,
            });

            expect(status).toBe(201);
            expect(body.tasks[2]).toMatchObject({ position: 2, templateId: template.id, category: template.category });
        });

        test.each([
            ['opensAt', -1, 2],
            ['closesAt', 2, END_HOUR + 1],
            ['closesAt', 3, 2],
        ])('refuses %s in a window from hour %i to %i', async (fieldPath, openingHour, closingHour) => {
            const { host, event } = await scenario.createEvent();
            const input = { title: 'Late snack', ...buildWindow(openingHour, closingHour) };

            expect(await host.post(`/events/${event.id}/tasks`, input)).toMatchObject(buildFieldRefusal(fieldPath));
        });

        test('refuses a 31st task', async () => {
            const { host, event } = await scenario.createEvent({ tasks: Array(30).fill({ title: 'Cake time' }) });

            const reply = await host.post(`/events/${event.id}/tasks`, { title: 'Late snack' });

            expect(reply).toMatchObject(buildRefusal(409, 'task_limit_reached'));
        });

        test('is refused after the end', async () => {
            const { host, event } = await scenario.createEvent();
            await scenario.setClock(END_HOUR);

            const reply = await host.post(`/events/${event.id}/tasks`, { title: 'Late snack' });

            expect(reply).toMatchObject(buildRefusal(409, 'event_ended'));
        });
    });

    describe('reordering', () => {
        test('applies the given order', async () => {
            const { host, event } = await scenario.createEvent();
            const taskIds = getIds(event.tasks).reverse();

            const { body } = await host.put(`/events/${event.id}/task-order`, { taskIds });

            expect(getIds(body.tasks)).toEqual(taskIds);
        });

        test('refuses a list that lacks a task', async () => {
            const { host, event, task } = await scenario.createEvent();

            const reply = await host.put(`/events/${event.id}/task-order`, { taskIds: [task.id] });

            expect(reply).toMatchObject(buildRefusal(409, 'task_order_stale'));
        });
    });

    describe('editing', () => {
        test('a new title keeps the custom window', async () => {
            const { host, task } = await createEventWithLateTask();

            const { body } = await host.patch(`/tasks/${task.id}`, { title: 'Midnight snack' });

            expect(body.tasks[0]).toMatchObject({ title: 'Midnight snack', ...buildWindow(2, 3) });
        });

        test('null instants restore the default window', async () => {
            const { host, task } = await createEventWithLateTask();

            const { body } = await host.patch(`/tasks/${task.id}`, { opensAt: null, closesAt: null });

            expect(body.tasks[0]).toMatchObject({ customWindow: false, ...buildWindow(0, END_HOUR) });
        });

        test('is refused once the task has opened', async () => {
            const { host, task } = await scenario.createEvent();

            const reply = await host.patch(`/tasks/${task.id}`, { title: 'Midnight snack' });

            expect(reply).toMatchObject(buildRefusal(409, 'task_already_opened'));
        });

        test('is refused for a guest', async () => {
            const { guest, task } = await createEventWithLateTask();

            const reply = await guest.patch(`/tasks/${task.id}`, { title: 'Midnight snack' });

            expect(reply).toMatchObject(buildRefusal(403, 'host_required'));
        });
    });

    describe('deleting', () => {
        test('closes the gap in the positions', async () => {
            const { host, event, task } = await createEventWithLateTask();

            expect((await host.delete(`/tasks/${task.id}`)).status).toBe(204);

            const { body } = await host.get(`/events/${event.id}`);
            expect(body.tasks).toMatchObject([{ title: 'Group hug', position: 0 }]);
        });

        test('refuses the last task', async () => {
            const { host, task } = await scenario.createEvent({
                tasks: [{ title: 'Late snack', ...buildWindow(2, 3) }],
            });

            expect(await host.delete(`/tasks/${task.id}`)).toMatchObject(buildRefusal(409, 'last_task'));
        });

        test('an unknown task is not found', async () => {
            const user = await scenario.createUser();

            expect(await user.delete(`/tasks/${randomUUID()}`)).toMatchObject(buildRefusal(404, 'task_not_found'));
        });
    });
});
