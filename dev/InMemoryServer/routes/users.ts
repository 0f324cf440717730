import { getUserMemberships, isHost, type RequestContext, requireUser, type Routes } from '../access';
import type { FieldReader } from '../FieldReader';
import { deleteEvent, endMembership, insertUser, pickDisplayName } from '../mutations';
import type { Schemas } from '../records';
import { createEmptyResponse } from '../responses';
import { serializeUser } from '../serializers';
import { TEMPLATES } from '../templates';

const LOCALES = ['en', 'de'] as const;

function readNickname(body: FieldReader): string {
    const nickname = body.readText('nickname', 3, 24);
    const letterCount = nickname.match(/[\p{L}\p{Mc}]/gu)?.length ?? 0;
    if (letterCount < 3) throw body.createError('nickname', 'must have at least 3 letters');
    if (/[\p{Cc}\u202A-\u202E\u2066-\u2069]/u.test(nickname)) {
        throw body.createError('nickname', 'must have no control characters');
    }
    return nickname;
}

function readLocale(fields: FieldReader, defaultLocale: Schemas['User']['locale']): Schemas['User']['locale'] {
    return fields.hasValue('locale') ? fields.readChoice('locale', LOCALES) : defaultLocale;
}

function createSession({ store, body }: RequestContext): Response {
    const user = insertUser(store, { nickname: readNickname(body), locale: readLocale(body, 'en') });
    return Response.json({ userId: user.id, token: user.token } satisfies Schemas['Session'], { status: 201 });
}

function updateUser(context: RequestContext): Response {
    const { store, body } = context;
    const user = requireUser(context);
    const nickname = body.hasValue('nickname') ? readNickname(body) : user.nickname;
    user.locale = readLocale(body, user.locale);
    if (body.includes('pushToken')) user.pushToken = body.hasValue('pushToken') ? body.readText('pushToken') : null;
    if (nickname !== user.nickname) {
        user.nickname = nickname;
        for (const membership of getUserMemberships(store, user)) {
            membership.displayName = pickDisplayName(membership.event, user);
            store.publishChanges(membership.event, ['memberships']);
        }
    }
    return Response.json(serializeUser(user));
}

function deleteUser(context: RequestContext): Response {
    const { store } = context;
    const user = requireUser(context);
    for (const membership of getUserMemberships(store, user)) {
        if (isHost(membership)) deleteEvent(store, membership.event);
        else endMembership(store, membership, 'left');
    }
    store.users.delete(user);
    return createEmptyResponse();
}

function listTemplates(context: RequestContext): Response {
    requireUser(context);
    const locale = readLocale(context.query, 'en');
    return Response.json({ items: TEMPLATES.filter((template) => template.locale === locale) });
}

export const userRoutes: Routes = {
    'POST /sessions': createSession,
    'GET /me': (context) => Response.json(serializeUser(requireUser(context))),
    'PATCH /me': updateUser,
    'DELETE /me': deleteUser,
    'GET /templates': listTemplates,
};
